import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Plate } from '../../components/ride/Plate';
import { IconCircle, ListRow, Notice, Text } from '../../components/ui';
import { WrappingRow } from '../../components/ui/WrappingRow';
import { useServerNow } from '../../hooks/common/useServerClock';
import { sizes, spacing } from '../../theme';
import { formatElapsedTime } from '../../utils/elapsedTime';

// Five decimals of a degree are about one metre.
const COORDINATE_DECIMAL_COUNT = 5;

/** "Domlur · 4s ago". A booked stop has no `at`. */
function formatPlaceAndAge({ label, at }, now) {
  return [label, at && formatElapsedTime(at, now)].filter(Boolean).join(' · ');
}

function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lng.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}

/** The sharer and the vehicle as separate rows: the sharer is not always in the vehicle. */
export function SosLocations({ trip }) {
  const { t } = useTranslation();
  const { sharerName: sharer, sos, position, plate } = trip;
  return (
    <View style={styles.locations}>
      {sos.location ? (
        <SharerLocation sharer={sharer} location={sos.location} />
      ) : (
        <Notice icon="map-pin" message={t('sharing.location.unknown', { sharer })} />
      )}
      {(position || plate) && <VehicleRow trip={trip} />}
    </View>
  );
}

function SharerLocation({ sharer, location }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const isFromPhone = location.source === 'phone';
  return (
    <View>
      <ListRow
        leading={<IconCircle name={isFromPhone ? 'user' : 'map-pin'} tone="danger" />}
        title={t(`sharing.location.source.${location.source}`, { sharer })}
        subtitle={formatPlaceAndAge(location, now)}
      />
      <View style={styles.details}>
        <Text selectable variant="bodySmallStrong">
          {formatCoordinates(location)}
        </Text>
        {!isFromPhone && (
          <Text variant="bodySmall" color="textSecondary">
            {t('sharing.location.notFromPhone', { sharer })}
          </Text>
        )}
      </View>
    </View>
  );
}

function VehicleRow({ trip: { position, plate } }) {
  const { t } = useTranslation();
  const now = useServerNow();
  return (
    <WrappingRow
      leading={<IconCircle name="navigation" />}
      title={t('sharing.location.vehicle')}
      subtitle={position ? formatPlaceAndAge(position, now) : t('sharing.location.vehicleHidden')}
      trailing={plate ? <Plate isCompact plate={plate} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  locations: { gap: spacing.md },
  details: { marginTop: -spacing.sm, marginLeft: sizes.iconCircle + spacing.md },
});
