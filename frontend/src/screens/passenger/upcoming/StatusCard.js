import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DriverSummary, formatDriverStatus } from '../../../components/ride/DriverStatus';
import { Avatar, Card, IconCircle, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

const STATUS_ICONS = { open: 'search', dispatched: 'navigation', cancelled: 'x', expired: 'clock' };

/** The status of a scheduled ride, with its driver while it is reserved. */
export function StatusCard({ scheduledRide }) {
  const { t } = useTranslation();
  const { status, driver } = scheduledRide;
  const isReserved = status === 'reserved';

  return (
    <Card isMuted={!isReserved} style={styles.card}>
      <View style={styles.row}>
        {isReserved ? (
          <Avatar isVerified name={driver.name} />
        ) : (
          <IconCircle name={STATUS_ICONS[status]} tone="inverse" />
        )}
        <View style={styles.texts}>
          <Text role="heading" variant="heading" aria-live="polite">
            {isReserved
              ? formatDriverStatus(scheduledRide, t)
              : t(`upcoming.status.${status}.title`)}
          </Text>
          {isReserved && <DriverSummary driver={driver} />}
        </View>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {t(`upcoming.status.${status}.message`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
