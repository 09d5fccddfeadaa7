import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TotalReductionNotice } from '../../components/payment/TotalReductionNotice';
import { FareBreakdown } from '../../components/ride/FareBreakdown';
import { Notice, Screen, Text, VehicleImage } from '../../components/ui';
import { useRidePayment } from '../../hooks/payment/useRidePayment';
import { useRatingForm } from '../../hooks/ride/useRatingForm';
import { dismissRide } from '../../stores/rideStore';
import { sizes, spacing } from '../../theme';
import { formatRouteSummary, formatRupees, preventWrapping } from '../../utils/format';
import { getFirstName } from '../../utils/personName';
import { RatingFields } from '../ride/RatingFields';
import { SosButton } from '../safety/SosButton';
import { StopSharingNotice } from '../safety/StopSharingNotice';
import { ReportButton } from '../support/ReportButton';
import { PaymentFooter } from './payment/PaymentFooter';
import { PaymentMethodRow } from './payment/PaymentMethodRow';

const LOW_STAR_COUNTS = [1, 2];

export function PayAndRateScreen({ ride }) {
  const { t } = useTranslation();
  const form = useRatingForm(ride, dismissRide);
  const payment = useRidePayment(ride);

  return (
    <Screen
      title={
        ride.guest
          ? t('guest.arrived', { name: getFirstName(ride.guest.name) })
          : t('ride.payment.title')
      }
      headerRight={<SosButton rideId={ride.id} />}
      footer={<PaymentFooter ride={ride} payment={payment} form={form} />}
    >
      <FinalFare ride={ride} />
      <TotalReductionNotice totalAmount={ride.totalAmount} />
      <FareBreakdown ride={ride}>
        <PaymentMethodRow ride={ride} payment={payment} />
      </FareBreakdown>
      <RatingFields driver={ride.driver} form={form} />
      {LOW_STAR_COUNTS.includes(form.stars) && (
        <ReportButton isCompact variant="secondary" rideId={ride.id} />
      )}
      <StopSharingNotice rideId={ride.id} />
    </Screen>
  );
}

function FinalFare({ ride }) {
  const { t } = useTranslation();
  const tripSummary = formatRouteSummary(ride.drivenDistanceM, ride.drivenDurationS);
  return (
    <View>
      <Text variant="label" color="textSecondary">
        {`${t('ride.payment.finalFare')} · ${preventWrapping(tripSummary)}`}
      </Text>
      <View style={styles.row}>
        <Text variant="amount">{formatRupees(ride.totalAmount)}</Text>
        <View style={styles.image}>
          <VehicleImage rideType={ride.rideType} width="100%" />
        </View>
      </View>
      <Notice
        tone="accent"
        icon="shield-check"
        message={t('ride.payment.withinLimit', {
          limit: formatRupees(ride.maximumFare + ride.carriedFee),
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The image shrinks to the remaining width, so that the amount never wraps.
  image: { flex: 1, maxWidth: sizes.vehicleImageLarge, marginLeft: 'auto' },
});
