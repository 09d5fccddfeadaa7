import { useTranslation } from 'react-i18next';

import { useStopSelection } from '../../hooks/booking/useStopSelection';
import { useBookingStore } from '../../stores/bookingStore';
import { PinPicker } from '../places/PinPicker';

/** The route parameter `field` ('pickup' or 'drop') is the stop that is being chosen. */
export function PinPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { field } = route.params;
  const booking = useBookingStore();
  const { selectStop } = useStopSelection();

  function openSearch() {
    // Typing clears the stop, so no screen that needs it may remain below the search.
    navigation.popToTop();
    navigation.navigate('PlaceSearch', { field });
  }

  function confirmPlace(place) {
    // Close this screen first, so that Back from the next screen does not return to the pin.
    navigation.goBack();
    selectStop(field, place);
  }

  return (
    <PinPicker
      field={field}
      title={t(`booking.pin.title.${field}`)}
      advice={t(`booking.pin.advice.${field}`)}
      confirmLabel={t(`booking.pin.confirm.${field}`)}
      initialPlace={booking[field]}
      fallbackPoint={booking.pickup}
      onBack={navigation.goBack}
      onSearch={openSearch}
      onConfirm={confirmPlace}
    />
  );
}
