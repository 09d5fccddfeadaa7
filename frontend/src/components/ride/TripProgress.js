import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatDistance, formatDuration, formatTime } from '../../utils/format';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/**
 * @param {object} props
 * @param {import('../../utils/ride/routeProgress').RouteProgress} props.progress
 * @param {number} props.now Epoch milliseconds on the server's clock.
 * @param {string} props.destination
 */
export function TripProgress({ progress, now, destination }) {
  const { t } = useTranslation();
  const arrivalTime = formatTime(now + progress.remainingDurationS * 1000);
  return (
    <View>
      <View style={styles.row}>
        <Text variant="display" style={styles.leading}>
          {formatDuration(progress.remainingDurationS)}
        </Text>
        <Text variant="heading" aria-label={t('ride.trip.arrivalTime', { time: arrivalTime })}>
          {arrivalTime}
        </Text>
      </View>
      <View style={styles.row}>
        <Text color="textSecondary" numberOfLines={1} style={styles.leading}>
          {t('ride.trip.destination', { destination })}
        </Text>
        <Text color="textSecondary">
          {t('ride.trip.distanceLeft', { distance: formatDistance(progress.remainingDistanceM) })}
        </Text>
      </View>
      <ProgressBar
        progress={progress.completedFraction}
        label={t('ride.trip.progress')}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  leading: { flex: 1 },
  bar: { marginTop: spacing.md },
});
