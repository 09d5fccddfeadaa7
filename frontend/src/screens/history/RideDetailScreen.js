import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FareBreakdown } from '../../components/ride/FareBreakdown';
import { RidePaymentBadge } from '../../components/ride/RidePaymentBadge';
import { RideTimeline } from '../../components/ride/RideTimeline';
import { RoutePreview } from '../../components/ride/RoutePreview';
import {
  Avatar,
  Button,
  Divider,
  ErrorState,
  IconButton,
  ListRow,
  Notice,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../components/ui';
import { useReceiptSharing } from '../../hooks/payment/useRidePayment';
import { useRide } from '../../hooks/ride/useRide';
import { useUser } from '../../stores/sessionStore';
import { sizes, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatDate } from '../../utils/format';
import { isAwaitingPayment } from '../../utils/payment/payment';
import { formatPhone } from '../../utils/phone';
import { PaymentDueNotice } from '../ride/PaymentDueNotice';
import { StopSharingNotice } from '../safety/StopSharingNotice';
import { ReportButton } from '../support/ReportButton';
import { CancellationCard } from './rideDetail/CancellationCard';
import { DriverRow } from './rideDetail/DriverRow';
import { FareReductionAction } from './rideDetail/FareReductionAction';
import { OperationsSummary } from './rideDetail/OperationsSummary';
import { RateRideButton } from './rideDetail/RateRideButton';
import { RefundCards } from './rideDetail/RefundCards';
import { RegularDriverButton } from './rideDetail/RegularDriverButton';
import { RideFeeCard } from './rideDetail/RideFeeCard';

export function RideDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isParticipant = useUser().role !== 'ops';
  // Ride events reach only the participants.
  const {
    data: ride,
    error,
    isFetching,
    refetch,
  } = useRide(route.params.rideId, { isPolled: !isParticipant });
  const shareReceipt = useReceiptSharing();

  return (
    <Screen
      title={ride ? formatDate(ride.statusTimes.requested) : t('history.detail.title')}
      onBack={() => navigation.goBack()}
      onRefresh={refetch}
      headerRight={
        ride?.status === 'completed' &&
        isParticipant && (
          <IconButton
            icon="share-2"
            label={t('history.receipt.share')}
            onPress={() => shareReceipt(ride)}
          />
        )
      }
      footer={
        ride &&
        isParticipant && (
          <Button
            variant="secondary"
            icon="message-circle"
            label={t('support.ride.help')}
            onPress={() => navigation.navigate('NewTicket', { rideId: ride.id, category: 'trip' })}
          />
        )
      }
    >
      {ride && isParticipant && <StopSharingNotice rideId={ride.id} />}
      {ride && <RideRecord ride={ride} />}
      {ride?.driver && isParticipant && <ReportButton rideId={ride.id} variant="text" />}
      {!ride && isFetching && (
        <>
          <Skeleton height={sizes.mapPreviewHeight} />
          <SkeletonRows />
        </>
      )}
      {!ride && !isFetching && error && (
        <ErrorState message={getErrorMessage(error)} onRetry={() => refetch()} />
      )}
    </Screen>
  );
}

function RideRecord({ ride }) {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <>
      {role === 'ops' && <OperationsSummary ride={ride} />}
      {ride.isCompletedByOperations && (
        <Notice icon="info" message={t('history.completedByOperations')} />
      )}
      {role === 'passenger' && isAwaitingPayment(ride) && <PaymentDueNotice ride={ride} />}
      {ride.status === 'cancelled' && <CancellationCard ride={ride} role={role} />}
      {ride.fee && <RideFeeCard ride={ride} role={role} />}
      {/* A driver's ended ride has no route, so that the history reveals no address. */}
      {ride.routePolyline && (
        <RoutePreview ride={ride} vehicle={role === 'ops' ? ride.driverPosition : null} />
      )}
      <RideTimeline ride={ride} />
      {(ride.driver || ride.guest || role === 'ops') && (
        <View style={styles.person}>
          <Divider />
          {role !== 'passenger' && <PassengerRow ride={ride} />}
          {ride.guest && <GuestRow guest={ride.guest} />}
          {role !== 'driver' && ride.driver && <DriverRow ride={ride} role={role} />}
        </View>
      )}
      {role === 'passenger' && ride.status === 'completed' && !ride.rating && (
        <RateRideButton ride={ride} />
      )}
      {role === 'passenger' && ride.rating && <RegularDriverButton ride={ride} />}
      {ride.status === 'completed' && (
        <FareBreakdown ride={ride} totalBadge={<RidePaymentBadge isMethodShown ride={ride} />} />
      )}
      <RefundCards ride={ride} />
      {role === 'ops' && ride.status === 'completed' && <FareReductionAction ride={ride} />}
    </>
  );
}

function PassengerRow({ ride: { passenger } }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={passenger.firstName} />}
      title={passenger.firstName}
      subtitle={t('history.detail.passenger')}
    />
  );
}

function GuestRow({ guest: { name, phone } }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={t('guest.rideFor', { name })}
      subtitle={formatPhone(phone)}
    />
  );
}

const styles = StyleSheet.create({
  person: { gap: spacing.sm, marginBottom: -spacing.sm },
});
