import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  IconButton,
  ListRow,
  MapScreen,
  StopMarker,
  Text,
  TextLink,
} from '../../components';
import { CenterPin } from '../../components/booking/CenterPin';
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
  const [draggedPoint, setDraggedPoint] = useState(null);

  const startPoint = booking[field] ?? booking.pickup ?? position ?? config?.cityCenter;
  // A stop that she has not moved keeps the name under which she chose it.
  const unmovedPlace = draggedPoint ? null : booking[field];
  const lookup = usePlaceAtPoint(unmovedPlace ? null : (draggedPoint ?? startPoint));
  const place = unmovedPlace ?? lookup.place;
  const pendingTitle = t(lookup.isLoading ? 'booking.findingAddress' : 'booking.pin.dragToChoose');

  function recenterMap() {
    setDraggedPoint(null);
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
      header={
        <IconButton
          isFloating
          icon="arrow-left"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      }
      renderMap={(bottomInset) => (
        <>
          <RideMap
            ref={mapRef}
            isCloseUp
            isInteractive
            fitTo={startPoint ? [startPoint] : []}
            bottomInset={bottomInset}
            onCenterChange={setDraggedPoint}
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
      <Card isMuted style={styles.address}>
        <ListRow
          aria-live="polite"
          leading={<StopMarker type={field} />}
          title={place?.label ?? pendingTitle}
          subtitle={place?.area}
          trailing={<TextLink label={t('booking.pin.search')} onPress={openSearch} />}
        />
      </Card>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  advice: { marginTop: -spacing.sm },
  address: { paddingVertical: 0 },
});
