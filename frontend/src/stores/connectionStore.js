import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { fetchHealth } from '../services/api/health';
import { getSocketStatus, subscribeToSocketStatus } from '../services/socket/socket';

export const useConnectionStore = create(() => ({
  isOffline: false,
  isChecking: false,
  responseCount: 0,
}));

const { getState, setState } = useConnectionStore;

export function recordResponse() {
  setState(({ responseCount }) => ({ isOffline: false, responseCount: responseCount + 1 }));
}

/** Only a failed health check sets `isOffline`, and only if no other request was answered meanwhile. */
export async function checkConnection() {
  const { isChecking, responseCount } = getState();
  if (isChecking) {
    return;
  }
  setState({ isChecking: true });
  try {
    await fetchHealth();
  } catch {
    setState({ isOffline: getState().responseCount === responseCount });
  } finally {
    setState({ isChecking: false });
  }
}

/** Whether the server is unreachable. It can be outdated, so it must never block an emergency action. */
export function useIsOffline() {
  return useConnectionStore((state) => state.isOffline);
}

/** @returns {'connecting' | 'open' | 'closed'} 'connecting' lasts until the first attempt ends. */
export function useSocketStatus() {
  return useSyncExternalStore(subscribeToSocketStatus, getSocketStatus);
}
