export const MEERA = {
  name: 'Meera',
  phone: '+919000000009',
  sharesNightTrips: false,
  canReceiveSms: true,
};
export const KAVYA = { ...MEERA, name: 'Kavya', phone: '+919000000008' };
export const RAVI = { ...MEERA, name: 'Ravi', phone: '+919000000007' };
export const LANDLINE_CONTACT = { ...MEERA, phone: '+918022221111', canReceiveSms: false };

export function buildContactAlert({ name, phone }, status) {
  return { name, phone, status };
}
