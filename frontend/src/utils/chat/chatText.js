import { t } from 'i18next';

import { getFirstName } from '../personName';

/** @param {import('../../services/api/chat').ChatMessage} message A preset is translated for the reader. */
export function getChatText({ text, preset }) {
  return preset ? t(`chat.presets.${preset}`) : text;
}

/** Returns the first name of the participant of `ride` who does not have `role`. */
export function getOtherPartyName(ride, role) {
  return role === 'driver' ? ride.passenger.firstName : getFirstName(ride.driver.name);
}
