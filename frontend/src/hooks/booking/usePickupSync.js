import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useBookingStore } from '../../stores/bookingStore';
import { useCurrentPlace } from './useCurrentPlace';

const POSITION_REFETCH_INTERVAL_MS = 10_000;
const FIX_TIMEOUT_MS = 8000;

function useHasTimedOut(isWaiting) {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), FIX_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isWaiting]);
  return hasTimedOut;
}

/**
 * While the screen is focused, keeps a pickup that the passenger has not chosen at the phone's
 * position. `pickupStatus` is 'ready', 'locating', or 'unavailable' after a failure or
 * FIX_TIMEOUT_MS; a later fix still makes it 'ready'.
 *
 * @param {{isPaused?: boolean, onFill?: () => void}} [options] `onFill`: an empty pickup was set.
 */
export function usePickupSync({ isPaused = false, onFill } = {}) {
  const { pickup, pickupChosenAt, schedule, setCurrentPickup } = useBookingStore();
  // The phone's position says nothing about a later time, so it only fills an empty pickup.
  const isFixed = pickupChosenAt !== null || (schedule !== null && pickup !== null);
  const isSyncing = useIsFocused() && !isFixed && !isPaused;
  const { position, place, failure, isFresh } = useCurrentPlace({
    refetchInterval: isSyncing && POSITION_REFETCH_INTERVAL_MS,
  });
  const isAtPosition = place !== null && place.lat === pickup?.lat && place.lng === pickup?.lng;

  const updatePickup = useEffectEvent((currentPlace) => {
    setCurrentPickup(currentPlace);
    if (!pickup) {
      onFill?.();
    }
  });
  useEffect(() => {
    if (isSyncing && place && !isAtPosition) {
      updatePickup(place);
    }
  }, [isSyncing, place, isAtPosition]);

  const isReady = isFixed || (isFresh && isAtPosition);
  const hasTimedOut = useHasTimedOut(!isReady);
  const waitingStatus = failure || hasTimedOut ? 'unavailable' : 'locating';

  return { position, currentPlace: place, pickupStatus: isReady ? 'ready' : waitingStatus };
}
