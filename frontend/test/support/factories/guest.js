export const GUEST = { name: 'Kamala Rao', phone: '+919845012345' };
