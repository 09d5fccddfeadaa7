import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatDateAndTime, formatTimeOrDate } from '../../../utils/chat/messageTime';
import { formatRupees } from '../../../utils/format';
import { ValueRow } from '../../ride/ValueRow';

const STATUS_BADGES = {
  requested: { labelKey: 'operations.status.requested', tone: 'neutral' },
  matched: { labelKey: 'operations.status.matched', tone: 'accent' },
  arriving: { labelKey: 'operations.status.arriving', tone: 'accent' },
  arrived: { labelKey: 'operations.status.arrived', tone: 'accent' },
  in_trip: { labelKey: 'operations.status.in_trip', tone: 'success' },
  completed: { labelKey: 'history.operations.completed', tone: 'success' },
  cancelled: { labelKey: 'history.cancelled', tone: 'neutral' },
};

export function OperationsSummary({ ride }) {
  const { t } = useTranslation();
  const { status, totalAmount, bankReference } = ride;
  const badge = STATUS_BADGES[status];
  const isActive = status !== 'completed' && status !== 'cancelled';

  return (
    <Card>
      <View accessible style={styles.status}>
        <Badge label={t(badge.labelKey)} tone={badge.tone} />
        <Text variant="bodySmall" color="textSecondary">
          {formatDateAndTime(ride.statusTimes[status])}
        </Text>
      </View>
      <ValueRow
        label={t('history.operations.labels.estimate')}
        value={formatRupees(ride.estimatedFare)}
      />
      {isActive && (
        <ValueRow
          label={t('history.operations.labels.maximum')}
          value={formatRupees(ride.maximumFare)}
        />
      )}
      {totalAmount !== null && (
        <ValueRow label={t('history.operations.labels.total')} value={formatRupees(totalAmount)} />
      )}
      {bankReference && (
        <ValueRow label={t('history.operations.labels.reference')} value={bankReference} />
      )}
      {isActive && ride.driver && <PositionRow position={ride.driverPosition} />}
    </Card>
  );
}

function PositionRow({ position }) {
  const { t } = useTranslation();
  const value = position
    ? t('operations.rides.lastSeen', { time: formatTimeOrDate(position.at) })
    : t('operations.rides.noPosition');
  return <ValueRow label={t('history.operations.labels.position')} value={value} />;
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
});
