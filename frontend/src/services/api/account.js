import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UserView'] | null>} null when the verified number has no account yet. */
export async function fetchUser() {
  try {
    return await requestJson({ url: '/me' });
  } catch (error) {
    if (error.code === 'registration_required') {
      return null;
    }
    throw error;
  }
}

/**
 * @param {Schemas['RegistrationRequest']} registration
 * @returns {Promise<Schemas['UserView']>}
 */
export function registerUser(registration) {
  return requestJson({ method: 'post', url: '/me', data: registration });
}

/**
 * @param {Schemas['ProfileUpdateRequest']} changes
 * @returns {Promise<Schemas['UserView']>}
 */
export function updateUser(changes) {
  return requestJson({ method: 'patch', url: '/me', data: changes });
}

/**
 * Replaces the whole list.
 *
 * @param {import('../../utils/safety/emergencyContact').EmergencyContact[]} contacts
 * @returns {Promise<Schemas['UserView']>}
 */
export function saveEmergencyContacts(contacts) {
  const data = contacts.map(({ name, phone, sharesNightTrips }) => ({
    name,
    phone,
    sharesNightTrips,
  }));
  return requestJson({ method: 'put', url: '/me/emergency-contacts', data });
}

/** @returns {Promise<Schemas['DeletionBlockersView']>} */
export function fetchDeletionBlockers() {
  return requestJson({ url: '/me/deletion-blockers' });
}

export function deleteUser() {
  return requestJson({ method: 'delete', url: '/me' });
}
