import { useEffect, useState } from 'react';

import { subscribeToEvent } from '../../services/socket/socket';
import { saveSessionUser } from '../../services/storage/sessionUser';
import { startOfflineCache } from '../../stores/offlineCacheSync';
import {
  retrySnapshot,
  startRideSync,
  startUserSync,
  useSnapshotStore,
} from '../../stores/serverSync';
import { useSessionStore } from '../../stores/sessionStore';
import { addChatMessage } from '../chat/useChat';
import { useConfig } from '../common/useConfig';
import { useHistoryPreload } from '../ride/useRide';

function subscribeToChatMessages() {
  return subscribeToEvent('chat.message', ({ type, rideId, ...message }) =>
    addChatMessage(rideId, message),
  );
}

/**
 * Runs the services of the signed-in `user` while mounted. `isReady` is true once the ride store
 * holds the server's snapshot or the cached one.
 */
export function useServerSync(user) {
  const token = useSessionStore((state) => state.token);
  const hasSnapshot = useSnapshotStore((state) => state.hasSnapshot);
  const error = useSnapshotStore((state) => state.error);
  const [isCacheRestored, setIsCacheRestored] = useState(false);

  useEffect(() => {
    const stopFunctions = [
      startOfflineCache(user.id, () => setIsCacheRestored(true)),
      startUserSync(),
      startRideSync({ token, role: user.role }),
      subscribeToChatMessages(),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [token, user.id, user.role]);

  useEffect(() => {
    saveSessionUser(user);
  }, [user]);

  // The offline cache stores only what has been fetched.
  useConfig();
  useHistoryPreload({ enabled: hasSnapshot && user.role !== 'ops' });

  return { isReady: hasSnapshot || isCacheRestored, error, retry: retrySnapshot };
}
