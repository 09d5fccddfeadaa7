import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RideTypeRow } from '../../../components/ride/RideTypeRow';
import { RoutePreview } from '../../../components/ride/RoutePreview';
import { RouteStops } from '../../../components/ride/RouteStops';
import {
  Button,
  Card,
  Divider,
  ErrorState,
  Notice,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../components/ui';
import { useTimeZone } from '../../../hooks/common/useConfig';
import { useScheduledRide } from '../../../hooks/scheduling/useUpcomingRides';
import { sizes, spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatRouteSummary, formatRupees, preventWrapping } from '../../../utils/format';
import { formatPhone } from '../../../utils/phone';
import { formatPickupTime, formatWeekdays } from '../../../utils/scheduling/serviceTime';
import { CancellationActions } from './CancellationActions';
import { StatusCard } from './StatusCard';

const CANCELLABLE_STATUSES = ['open', 'reserved'];

export function UpcomingRideScreen({ navigation, route }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const query = useScheduledRide(route.params.scheduledRideId);
  const scheduledRide = query.data;
  const isCancellable = CANCELLABLE_STATUSES.includes(scheduledRide?.status);

  function renderFooter() {
    if (isCancellable) {
      return <CancellationActions scheduledRide={scheduledRide} onDone={navigation.goBack} />;
    }
    const rideId = scheduledRide?.rideId;
    return rideId ? (
      <Button
        label={t('upcoming.openRide')}
        onPress={() => navigation.replace('RideDetail', { rideId })}
      />
    ) : null;
  }

  return (
    <Screen
      title={
        scheduledRide
          ? formatPickupTime(scheduledRide.pickupAt, timeZone)
          : t('upcoming.detailTitle')
      }
      onBack={() => navigation.goBack()}
      onRefresh={query.refetch}
      footer={renderFooter()}
    >
      {scheduledRide && (
        <>
          <StatusCard scheduledRide={scheduledRide} />
          <RouteStops
            pickup={{ title: scheduledRide.pickup.label, subtitle: scheduledRide.pickup.area }}
            drop={{ title: scheduledRide.drop.label, subtitle: scheduledRide.drop.area }}
          />
          {isCancellable && <BookingTerms scheduledRide={scheduledRide} />}
          <RoutePreview ride={scheduledRide} />
        </>
      )}
      {!scheduledRide && query.isFetching && (
        <>
          <SkeletonRows />
          <Skeleton height={sizes.mapPreviewHeight} />
        </>
      )}
      {!scheduledRide && !query.isFetching && query.error && (
        <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />
      )}
    </Screen>
  );
}

function BookingTerms({ scheduledRide }) {
  const { t } = useTranslation();
  const { rideType, paymentMethod, carriedFee, series, guest } = scheduledRide;
  const maximumMessage = t(
    carriedFee > 0 ? 'booking.options.maximumFareWithFee' : 'booking.options.maximumFare',
    { amount: formatRupees(scheduledRide.maximumFare + carriedFee) },
  );

  return (
    <Card style={styles.terms}>
      <RideTypeRow
        rideType={rideType}
        title={`${t(`common.rideType.${rideType}`)} · ${t(`common.paymentMethod.${paymentMethod}`)}`}
        subtitle={formatRouteSummary(scheduledRide.distanceM, scheduledRide.durationS)}
        fare={scheduledRide.estimatedFare + carriedFee}
      />
      <Divider />
      <Notice tone="accent" icon="shield-check" message={maximumMessage} />
      {carriedFee > 0 && (
        <Notice
          icon="cash"
          message={t('upcoming.carriedFee', { amount: formatRupees(carriedFee) })}
        />
      )}
      {series && <Notice icon="repeat" message={formatWeekdays(series.weekdays)} />}
      {guest && (
        <Notice
          icon="user"
          message={t('upcoming.guest', {
            name: guest.name,
            phone: preventWrapping(formatPhone(guest.phone)),
          })}
        />
      )}
      {scheduledRide.hasMaleCompanion && (
        <Notice icon="users" message={t('booking.options.maleCompanion')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.sm, paddingVertical: spacing.md },
});
