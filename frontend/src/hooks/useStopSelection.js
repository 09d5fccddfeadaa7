import { useNavigation } from '@react-navigation/native';

import { useBookingStore } from '../stores/bookingStore';
import { useHaptics } from './useHaptics';

/**
 * Returns a function that stores a place as the 'pickup' or the 'drop' and opens the next step:
 * the search for the other stop if that is missing, otherwise the ride options.
 */
export function useStopSelection() {
  const navigation = useNavigation();
  const haptics = useHaptics();

  return function selectStop(field, place) {
    const booking = useBookingStore.getState();
    const otherField = field === 'pickup' ? 'drop' : 'pickup';
    haptics.playSelection();
    booking.setPlace(field, place);
    if (booking[otherField]) {
      navigation.navigate('RideOptions', undefined, { pop: true });
    } else {
      navigation.navigate('PlaceSearch', { field: otherField }, { pop: true });
    }
  };
}
