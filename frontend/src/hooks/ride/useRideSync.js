import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { queryClient } from '../../services/api/queryClient';
import { getDevice } from '../../services/device';
import { subscribeToDataChanges } from '../../services/socket/liveData';
import {
  connectSocket,
  disconnectSocket,
  subscribeToEvent,
  subscribeToSocketStatus,
} from '../../services/socket/socket';
import { useSocketStatus } from '../../stores/connectionStore';
import {
  applyDriverPing,
  refreshOffer,
  refreshRide,
  setOffer,
  withdrawOffer,
} from '../../stores/rideStore';
import { useSessionStore } from '../../stores/sessionStore';
import { addChatMessage } from '../chat/useChat';
import { useUserSync } from '../session/useSessionLifecycle';

const POLL_INTERVAL_MS = 5000;

function refetchRideData() {
  queryClient.invalidateQueries({ queryKey: ['rides'] });
  queryClient.invalidateQueries({ queryKey: ['driver'] });
  queryClient.invalidateQueries({ queryKey: ['safety'] });
}

function subscribeToServerEvents() {
  const unsubscribeFunctions = [
    subscribeToDataChanges(),
    subscribeToSocketStatus((status) => status === 'open' && refetchRideData()),
    subscribeToEvent('ride.update', refetchRideData),
    // A ride includes its fee, whose status changes without a ride.update.
    subscribeToEvent('data.changed', ({ topic }) => topic === 'fees' && refetchRideData()),
    subscribeToEvent('driver.ping', applyDriverPing),
    subscribeToEvent('chat.message', ({ type, rideId, ...message }) =>
      addChatMessage(rideId, message),
    ),
    subscribeToEvent('offer', ({ type, ...offer }) => setOffer(offer)),
    subscribeToEvent('offer.withdrawn', ({ rideId }) => withdrawOffer(rideId)),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

async function refreshSnapshot(role) {
  await Promise.all([refreshRide(), role === 'driver' && refreshOffer()]);
  // The data goes to the ride store; the query only schedules and retries the requests.
  return null;
}

/**
 * Keeps the ride store equal to the server while a user is signed in. A ride event only triggers a
 * snapshot, so a missed or late event cannot leave a wrong screen. Snapshots are polled while the
 * socket is down or the last one failed.
 */
export function useRideSync() {
  const token = useSessionStore((state) => state.token);
  const role = useSessionStore((state) => state.user?.role);
  const isSocketOpen = useSocketStatus() === 'open';
  useUserSync();

  const snapshot = useQuery({
    queryKey: ['rides', 'snapshot'],
    queryFn: () => refreshSnapshot(role),
    refetchInterval: ({ state }) => (isSocketOpen && !state.error ? false : POLL_INTERVAL_MS),
  });
  const hasSnapshot = snapshot.data !== undefined;

  // Connect after the first snapshot: invalidation does not restart a query's first fetch, so an
  // event during it would be lost.
  useEffect(() => {
    if (!hasSnapshot) {
      return undefined;
    }
    const unsubscribe = subscribeToServerEvents();
    connectSocket(token);
    return () => {
      unsubscribe();
      disconnectSocket();
    };
  }, [hasSnapshot, token]);

  return {
    hasSnapshot,
    hasFailed: snapshot.errorUpdateCount > 0,
    error: snapshot.error,
    retry: () => snapshot.refetch(),
  };
}

const MILESTONES = ['arriving', 'arrived', 'in_trip', 'paid'];

/** Plays a haptic when the ride reaches a milestone, but not for the state found at launch. */
export function useMilestoneHaptics(ride) {
  const { haptics } = getDevice();
  const stage = ride?.payment?.status ?? ride?.status;
  const previousStage = useRef(stage);

  useEffect(() => {
    if (stage !== previousStage.current && MILESTONES.includes(stage)) {
      haptics.playSuccess();
    }
    previousStage.current = stage;
  }, [stage, haptics]);
}
