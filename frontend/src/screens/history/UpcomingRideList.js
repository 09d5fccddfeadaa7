import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, Text, TextLink } from '../../components/ui';
import { spacing } from '../../theme';
import { UpcomingRideCard } from './UpcomingRideCard';

const COLLAPSED_RIDE_COUNT = 2;

/** `query` is the result of useUpcomingRides. The list starts collapsed, above the past rides. */
export function UpcomingRideList({ query: { data: scheduledRides, isError, refetch } }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (isError && !scheduledRides) {
    return (
      <View style={styles.list}>
        <ErrorState isCompact message={t('upcoming.loadFailed')} onRetry={() => refetch()} />
      </View>
    );
  }
  if (!scheduledRides?.length) {
    return null;
  }
  const visibleRides = isExpanded ? scheduledRides : scheduledRides.slice(0, COLLAPSED_RIDE_COUNT);
  const toggleLabel = isExpanded
    ? t('upcoming.showFewer')
    : t('upcoming.showAll', { rideCount: scheduledRides.length });

  return (
    <View style={styles.list}>
      <Text role="heading" variant="bodySmallStrong" color="textSecondary">
        {t('upcoming.title')}
      </Text>
      {visibleRides.map((scheduledRide) => (
        <UpcomingRideCard key={scheduledRide.id} scheduledRide={scheduledRide} />
      ))}
      {scheduledRides.length > COLLAPSED_RIDE_COUNT && (
        <TextLink
          label={toggleLabel}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginTop: spacing.md, marginBottom: spacing.sm },
  toggle: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
});
