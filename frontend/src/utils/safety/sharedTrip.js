/**
 * @param {import('../../services/api/apiTypes').components['schemas']['SharedTripView'] | undefined} trip
 * @returns {'active' | 'markedSafe' | 'resolved' | null}
 */
export function getSosPhase(trip) {
  if (!trip?.sos) {
    return null;
  }
  if (trip.sos.resolvedAt) {
    return 'resolved';
  }
  return trip.sos.markedSafeAt ? 'markedSafe' : 'active';
}

export function hasUnresolvedSos(trip) {
  return Boolean(trip.sos) && !trip.sos.resolvedAt;
}
