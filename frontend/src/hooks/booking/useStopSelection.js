import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { getDevice } from '../../services/device';
import { useBookingStore } from '../../stores/bookingStore';
import { useCurrentPlace } from './useCurrentPlace';

/**
 * Both functions store a place in the draft and open the next step: the search for the other stop
 * if that is missing, otherwise the ride options. `field` is 'pickup' or 'drop'.
 */
export function useStopSelection() {
  const navigation = useNavigation();
  const { haptics } = getDevice();
  const { setPlace, setCurrentPickup } = useBookingStore.getState();

  function openNextStep(otherField) {
    haptics.playSelection();
    if (useBookingStore.getState()[otherField]) {
      navigation.navigate('RideOptions', undefined, { pop: true });
    } else {
      navigation.navigate('PlaceSearch', { field: otherField }, { pop: true });
    }
  }

  return {
    selectStop(field, place) {
      setPlace(field, place);
      openNextStep(field === 'pickup' ? 'drop' : 'pickup');
    },
    selectCurrentPickup(place) {
      setCurrentPickup(place);
      openNextStep('drop');
    },
  };
}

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
  const { pickup, pickupChosenAt, setCurrentPickup } = useBookingStore();
  const isChosen = pickupChosenAt !== null;
  const isSyncing = useIsFocused() && !isChosen && !isPaused;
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

  const isReady = isChosen || (isFresh && isAtPosition);
  const hasTimedOut = useHasTimedOut(!isReady);
  const waitingStatus = failure || hasTimedOut ? 'unavailable' : 'locating';

  return { position, currentPlace: place, pickupStatus: isReady ? 'ready' : waitingStatus };
}
