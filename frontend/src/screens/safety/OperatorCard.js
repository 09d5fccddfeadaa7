import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VehicleIdentity } from '../../components/ride/VehicleIdentity';
import { Card, Divider, Icon, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { formatTime, preventWrapping } from '../../utils/format';
import { buildGuestOptions } from '../../utils/ride/guest';
import { formatCoordinates } from '../../utils/safety/sos';

/** The details to read to the emergency operator. Every prop is optional. */
export function OperatorCard({ place, location, vehicle, guestName }) {
  const { t } = useTranslation();
  const guestOptions = buildGuestOptions(guestName);
  const coordinates = location && preventWrapping(formatCoordinates(location));

  return (
    <Card style={styles.card}>
      <Text variant="bodySmallStrong" color="textSecondary">
        {t('safety.operator.title', guestOptions)}
      </Text>
      <View style={styles.location}>
        <Icon name="map-pin" color="danger" />
        <View style={styles.texts}>
          <Text variant="heading">
            {place
              ? t('safety.operator.near', { place: place.label })
              : (coordinates ?? t('safety.operator.unknownPosition', guestOptions))}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {place
              ? [place.area !== place.label && place.area, coordinates].filter(Boolean).join(' · ')
              : t('safety.operator.landmarkHint', guestOptions)}
          </Text>
          {location && location.source !== 'phone' && (
            <Text variant="bodySmallStrong" color="danger">
              {t(`safety.operator.source.${location.source}`, {
                ...guestOptions,
                time: location.at && preventWrapping(formatTime(location.at)),
              })}
            </Text>
          )}
        </View>
      </View>
      {vehicle && (
        <>
          <Divider />
          <VehicleIdentity
            plate={vehicle.plate}
            description={`${vehicle.model} · ${vehicle.driverName}`}
            rideType={vehicle.rideType}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  location: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
});
