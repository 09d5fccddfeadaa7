import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';
import { formatDateAndTime, formatTimeOrDate } from '../../../utils/messageTime';
import { StatusBadge } from '../../operations/StatusBadge';
import { ValueRow } from '../../operations/ValueRow';

const ENDED_BADGES = {
  completed: { labelKey: 'history.operations.completed', tone: 'success' },
  cancelled: { labelKey: 'history.cancelled', tone: 'neutral' },
};

export function OperationsSummary({ ride }) {
  const { t } = useTranslation();
  const { status, totalAmount, bankReference } = ride;
  const endedBadge = ENDED_BADGES[status];

  return (
    <Card>
      <View accessible style={styles.status}>
        {endedBadge ? (
          <Badge label={t(endedBadge.labelKey)} tone={endedBadge.tone} />
        ) : (
          <StatusBadge status={status} />
        )}
        <Text variant="bodySmall" color="textSecondary">
          {formatDateAndTime(ride.statusTimes[status])}
        </Text>
      </View>
      <ValueRow
        label={t('history.operations.labels.estimate')}
        value={formatRupees(ride.estimatedFare)}
      />
      {!endedBadge && (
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
      {!endedBadge && ride.driver && <PositionRow position={ride.driverPosition} />}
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
