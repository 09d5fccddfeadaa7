import { useNavigation } from '@react-navigation/native';
import { getDevice } from '../../services/device';
import { useBookingStore } from '../../stores/bookingStore';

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
