import { useConnectionStore } from '../stores/connectionStore';

/** Whether the server is unreachable. It can be outdated, so it must never block an emergency action. */
export function useIsOffline() {
  return useConnectionStore((state) => state.isOffline);
}
