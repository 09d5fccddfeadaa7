import { useSyncExternalStore } from 'react';

import { getSocketStatus, subscribeToSocketStatus } from '../services/socket';

/** @returns {'connecting' | 'open' | 'closed'} 'connecting' lasts until the first attempt ends. */
export function useSocketStatus() {
  return useSyncExternalStore(subscribeToSocketStatus, getSocketStatus);
}
