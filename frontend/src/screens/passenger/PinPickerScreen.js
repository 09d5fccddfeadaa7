import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, MapScreen, Text } from '../../components';
import { CenterPin } from '../../components/booking/CenterPin';
import { PinAddress } from '../../components/booking/PinAddress';
import { RideMap } from '../../components/map/RideMap';
import { useConfig } from '../../hooks/useConfig';
import { useCurrentPlace } from '../../hooks/useCurrentPlace';
import { usePlaceAtPoint } from '../../hooks/usePlaceAtPoint';
import { useStopSelection } from '../../hooks/useStopSelection';
import { useBookingStore } from '../../stores/bookingStore';
import { spacing } from '../../theme';

/** The route parameter `field` ('pickup' or 'drop') is the stop that is being chosen. */
export function PinPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { field } = route.params;
  const config = useConfig();
  const booking = useBookingStore();
  const { position } = useCurrentPlace();
  const selectStop = useStopSelection();
  const mapRef = useRef(null);
  const [drag, setDrag] = useState(null);

  // The map refits when startPoint changes, so a position that arrives after a drag is ignored.
  const startPoint =
    drag?.startPoint ?? booking[field] ?? booking.pickup ?? position ?? config?.cityCenter;
  // A stop that she has not moved keeps the name under which she chose it.
  const unmovedPlace = drag ? null : booking[field];
  const lookup = usePlaceAtPoint(unmovedPlace ? null : (drag?.endPoint ?? startPoint));
  const place = unmovedPlace ?? lookup.place;

  function recenterMap() {
    setDrag(null);
    mapRef.current.recenter();
  }

  function openSearch() {
    // Typing clears the stop, so no screen that needs it may remain below the search.
    navigation.popToTop();
    navigation.navigate('PlaceSearch', { field });
  }

  function confirmPlace() {
    // Leave first, so that Back from the next screen does not return to the pin.
    navigation.goBack();
    selectStop(field, place);
  }

  return (
    <MapScreen
      onRecenter={recenterMap}
      onBack={navigation.goBack}
      renderMap={(bottomInset) => (
        <>
          <RideMap
            ref={mapRef}
            isCloseUp
            fitTo={[startPoint]}
            bottomInset={bottomInset}
            onCenterChange={(endPoint) => setDrag({ startPoint, endPoint })}
          />
          <CenterPin label={t('booking.pin.dragToAdjust')} bottomInset={bottomInset} />
        </>
      )}
      footer={
        <Button
          label={t(`booking.pin.confirm.${field}`)}
          disabled={!place}
          onPress={confirmPlace}
        />
      }
    >
      <Text variant="title">{t(`booking.pin.title.${field}`)}</Text>
      <Text color="textSecondary" style={styles.advice}>
        {t(`booking.pin.advice.${field}`)}
      </Text>
      <PinAddress field={field} place={place} onSearch={openSearch} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  advice: { marginTop: -spacing.sm },
});
