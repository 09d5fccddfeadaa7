import { create } from 'zustand';

import { queryClient } from '../services/api/queryClient';
import { safetyKeys } from '../services/api/queryKeys';

export const useSafetyCheckStore = create(() => ({
  /** @type {string | null} A check that was closed without an answer. */
  dismissedCheckId: null,
  /** @type {?{rideId: string, plate: string, guestName: ?string}} Set by "Yes" to left_pickup. */
  reportedVehicle: null,
}));

const { setState } = useSafetyCheckStore;

export function dismissSafetyCheck(checkId) {
  setState({ dismissedCheckId: checkId });
}

/** Refetches too, because the server can know of a check whose event was missed. */
export function reopenSafetyCheck() {
  setState({ dismissedCheckId: null });
  queryClient.invalidateQueries({ queryKey: safetyKeys.state });
}

export function showVehicleReport({ rideId, plate, guestName }) {
  setState({ reportedVehicle: { rideId, plate, guestName } });
}

export function closeVehicleReport() {
  setState({ reportedVehicle: null });
}
