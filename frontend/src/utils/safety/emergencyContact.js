import { t } from 'i18next';

import { formatPhone } from '../phone';

/** @typedef {{name: ?string, phone: string, sharesNightTrips: boolean, canReceiveSms: boolean}} EmergencyContact */

export const MAX_CONTACT_COUNT = 3;

/** @returns {EmergencyContact[]} */
export function getEmergencyContacts(user) {
  if (user.emergencyContacts) {
    return user.emergencyContacts;
  }
  // A user that an earlier release has cached has only the fields of a single contact.
  const contact = {
    name: user.emergencyContactName,
    phone: user.emergencyContactPhone,
    sharesNightTrips: Boolean(user.sharesNightTrips),
    canReceiveSms: user.canTextEmergencyContact !== false,
  };
  return contact.phone ? [contact] : [];
}

export function getContactName({ name, phone }) {
  return name ?? (phone ? formatPhone(phone) : t('profile.contact.title'));
}

export function getSmsRecipientNames(user) {
  return getEmergencyContacts(user)
    .filter((contact) => contact.canReceiveSms)
    .map(getContactName);
}

/** Returns "A", "A and B" or "A, B and C". Hermes has no Intl.ListFormat. */
export function formatNameList(names) {
  if (names.length < 2) {
    return names.join('');
  }
  return t('profile.contact.nameList', {
    names: names.slice(0, -1).join(', '),
    name: names.at(-1),
  });
}

/** Returns `contacts` with `changes` applied to the contact that has `phone`. */
export function updateContact(contacts, phone, changes) {
  return contacts.map((contact) =>
    contact.phone === phone ? { ...contact, ...changes } : contact,
  );
}
