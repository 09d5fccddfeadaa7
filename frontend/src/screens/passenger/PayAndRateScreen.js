import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ListRow, Notice, Screen, Text, TextField, VehicleImage } from '../../components';
import { FareBreakdown } from '../../components/ride/FareBreakdown';
import { StarInput } from '../../components/ride/StarInput';
import { useAuthorizedImage } from '../../hooks/useAuthorizedImage';
import { useRatingForm } from '../../hooks/useRatingForm';
import { useRidePayment } from '../../hooks/useRidePayment';
import { sizes, spacing } from '../../theme';
import { formatRouteSummary, formatRupees } from '../../utils/format';
import { preventWrapping } from '../../utils/preventWrapping';
import { SosButton } from '../safety/SosButton';
import { StopSharingNotice } from '../shared/StopSharingNotice';
import { ReportButton } from '../support/ReportButton';
import { PaymentFooter } from './payment/PaymentFooter';
import { PaymentMethodRow } from './payment/PaymentMethodRow';

// Equal to the maxLength of RatingRequest.comment in openapi.json.
const MAX_COMMENT_LENGTH = 500;
const LOW_STAR_COUNTS = [1, 2];

export function PayAndRateScreen({ ride }) {
  const { t } = useTranslation();
  const form = useRatingForm(ride);
  const payment = useRidePayment(ride);

  return (
    <Screen
      title={t('ride.payment.title')}
      headerRight={<SosButton rideId={ride.id} />}
      footer={<PaymentFooter ride={ride} payment={payment} form={form} />}
    >
      <FinalFare ride={ride} />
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

function RatingFields({ driver, form }) {
  const { t } = useTranslation();
  const photo = useAuthorizedImage(driver.photoUrl);
  const prompt = t('ride.rating.prompt', { name: driver.name });

  return (
    <View style={styles.rating}>
      <ListRow
        leading={<Avatar isVerified name={driver.name} source={photo} />}
        title={t('ride.rating.title')}
        subtitle={prompt}
      />
      <StarInput label={prompt} value={form.stars} onValueChange={form.selectStars} />
      <TextField
        multiline
        isLabelHidden
        label={t('ride.rating.comment')}
        placeholder={t('ride.rating.comment')}
        maxLength={MAX_COMMENT_LENGTH}
        value={form.comment}
        onChangeText={form.setComment}
        style={styles.comment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The image takes what the amount leaves, so that the amount never wraps.
  image: { flex: 1, maxWidth: sizes.vehicleImageLarge, marginLeft: 'auto' },
  rating: { gap: spacing.xs },
  comment: { marginTop: spacing.md },
});
