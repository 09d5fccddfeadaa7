import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteStops } from '../../../components/ride/RouteStops';
import { Badge, Button, Card, Notice, Text } from '../../../components/ui';
import { useTimeZone } from '../../../hooks/common/useConfig';
import { spacing } from '../../../theme';
import { formatRouteSummary, formatRupees } from '../../../utils/format';
import { formatPickupTime } from '../../../utils/scheduling/serviceTime';
import { DriverEarningText } from '../DriverEarningText';
import { PaymentMethodBadge } from '../ride/PaymentMethodBadge';
import { OnlineDeadlineNotice } from './OnlineDeadlineNotice';

/** Shows areas only: the exact points and the passenger's name follow acceptance of the offer. */
export function ReservationCard({ ride, onSelect }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const pickupTime = formatPickupTime(ride.pickupAt, timeZone);
  const actionLabel = t(
    ride.isReserved ? 'reservations.withdraw.open' : 'reservations.reserve.open',
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text role="heading" variant="heading">
            {pickupTime}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {formatRouteSummary(ride.distanceM, ride.durationS)}
          </Text>
        </View>
        <Text variant="title">{formatRupees(ride.estimatedFare)}</Text>
      </View>
      <DriverEarningText ride={ride} />
      <RouteStops pickup={{ title: ride.pickupArea }} drop={{ title: ride.dropArea }} />
      <View style={styles.badges}>
        <Badge label={t(`common.rideType.${ride.rideType}`)} />
        <PaymentMethodBadge method={ride.paymentMethod} />
        {ride.isForRegulars && (
          <Badge icon="heart" tone="accent" label={t('reservations.regularPassenger')} />
        )}
      </View>
      {ride.hasMaleCompanion && (
        <Notice icon="users" tone="accent" message={t('driver.offer.maleCompanion')} />
      )}
      {ride.isReserved && <OnlineDeadlineNotice pickupAt={ride.pickupAt} />}
      <Button
        isCompact
        variant={ride.isReserved ? 'secondary' : 'primary'}
        label={actionLabel}
        aria-label={`${actionLabel}, ${pickupTime}`}
        onPress={onSelect}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  fill: { flex: 1, gap: spacing.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
