import { getFirstName } from '../personName';

/** Returns the first name of the `guest` of a ride or a booking draft, or null. */
export function getGuestName(booking) {
  return booking?.guest ? getFirstName(booking.guest.name) : null;
}

/** Returns the options for `t` that select a key's `_guest` variant, unless `guestName` is null. */
export function buildGuestOptions(guestName) {
  return guestName ? { context: 'guest', guestName } : {};
}
