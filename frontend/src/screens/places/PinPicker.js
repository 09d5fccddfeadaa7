import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CenterPin } from '../../components/booking/CenterPin';
import { PinAddress } from '../../components/booking/PinAddress';
import { RideMap } from '../../components/map/RideMap';
import { Button, MapScreen, Text } from '../../components/ui';
import { useCurrentPlace } from '../../hooks/booking/useCurrentPlace';
import { usePlaceAtPoint } from '../../hooks/booking/usePlaces';
import { useConfig } from '../../hooks/common/useConfig';
import { spacing } from '../../theme';

/**
 * A map under a fixed pin, which starts at `initialPlace`, `fallbackPoint` or the device position.
 */
export function PinPicker({
  field,
  title,
  advice,
  confirmLabel,
  initialPlace,
  fallbackPoint,
  header,
  onBack,
  onSearch,
  onConfirm,
}) {
  const { t } = useTranslation();
  const config = useConfig();
  const { position } = useCurrentPlace();
  const mapRef = useRef(null);
  const [drag, setDrag] = useState(null);

  // The map refits when startPoint changes, so a position that arrives after a drag is ignored.
  const startPoint =
    drag?.startPoint ?? initialPlace ?? fallbackPoint ?? position ?? config?.cityCenter;
  // Until the first drag, `initialPlace` keeps its label and is not reverse geocoded.
  const unmovedPlace = drag ? null : initialPlace;
  const lookup = usePlaceAtPoint(unmovedPlace ? null : (drag?.endPoint ?? startPoint));
  const place = unmovedPlace ?? lookup.place;

  function recenterMap() {
    setDrag(null);
    mapRef.current.recenter();
  }

  return (
    <MapScreen
      onRecenter={recenterMap}
      onBack={onBack}
      header={header}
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
      footer={<Button label={confirmLabel} disabled={!place} onPress={() => onConfirm(place)} />}
    >
      <Text variant="title">{title}</Text>
      <Text color="textSecondary" style={styles.advice}>
        {advice}
      </Text>
      <PinAddress field={field} place={place} onSearch={onSearch} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  advice: { marginTop: -spacing.sm },
});
