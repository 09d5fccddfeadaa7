import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Checkbox,
  ErrorState,
  MapScreen,
  Notice,
  Pill,
  SkeletonRows,
  Text,
} from '../../components';
import { FareTerms } from '../../components/booking/FareTerms';
import { RideOptionList } from '../../components/booking/RideOptionList';
import { RideMap } from '../../components/map/RideMap';
import { PaymentMethodPicker } from '../../components/payment/PaymentMethodPicker';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRideBooking } from '../../hooks/useRideBooking';
import { sizes, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRouteSummary, formatRupees } from '../../utils/format';
import { decodePolyline } from '../../utils/geo';

export function RideOptionsScreen({ navigation }) {
  const { t } = useTranslation();
  const booking = useRideBooking();
  const { pickup, drop, quote } = booking;
  const route = useMemo(() => (quote ? decodePolyline(quote.polyline) : []), [quote]);

  return (
    <MapScreen
      onBack={navigation.goBack}
      renderMap={(bottomInset) => (
        <RideMap
          fitTo={[pickup, drop, ...route]}
          pickup={pickup}
          drop={drop}
          route={route}
          bottomInset={bottomInset}
        />
      )}
      footer={<BookingFooter booking={booking} onOpenFees={() => navigation.navigate('Fees')} />}
    >
      <View style={styles.titleRow}>
        <Text variant="title">{t('booking.options.title')}</Text>
        {quote && (
          <Text variant="bodySmallStrong" color="textSecondary">
            {formatRouteSummary(quote.distanceM, quote.durationS)}
          </Text>
        )}
      </View>
      <QuoteOptions
        booking={booking}
        onAdjustStop={(field) => navigation.navigate('PinPicker', { field })}
      />
    </MapScreen>
  );
}

function QuoteOptions({ booking, onAdjustStop }) {
  const { t } = useTranslation();
  const { quote, quoteError } = booking;

  if (quoteError) {
    return (
      <>
        <ErrorState
          isCompact
          title={t('booking.options.fareUnavailable')}
          message={getErrorMessage(quoteError)}
          onRetry={quoteError.isTransient ? booking.retryQuote : undefined}
        />
        <View style={styles.adjustments}>
          <Pill
            icon="map-pin"
            label={t('booking.options.adjustPickup')}
            onPress={() => onAdjustStop('pickup')}
          />
          <Pill
            icon="flag"
            label={t('booking.options.adjustDrop')}
            onPress={() => onAdjustStop('drop')}
          />
        </View>
      </>
    );
  }
  if (!quote) {
    return <SkeletonRows rowHeight={sizes.rideOption} />;
  }
  return (
    <RideOptionList
      options={quote.options}
      selectedRideType={booking.rideType}
      onSelect={booking.selectRideType}
      disabled={booking.isBooking}
    />
  );
}

// The fare limit and any carried fee are pinned with Book, so they cannot scroll out of view.
function BookingFooter({ booking, onOpenFees }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [womanTravellerConfirmed, setWomanTravellerConfirmed] = useState(false);
  const [hasMaleCompanion, setHasMaleCompanion] = useState(false);
  const { quote, selectedOption, bookingError } = booking;

  return (
    <>
      {selectedOption && (
        <FareTerms
          maximumFare={selectedOption.maximumFare}
          carriedFee={quote.carriedFee}
          carriedFeeSince={quote.carriedFeeSince}
          onOpenFees={onOpenFees}
        />
      )}
      {selectedOption && booking.isQuoteRefreshed && (
        <Notice icon="refresh-cw" message={t('booking.options.quoteRefreshed')} />
      )}
      {bookingError && <Notice tone="danger" message={getErrorMessage(bookingError)} />}
      <PaymentMethodPicker
        methods={booking.paymentMethods}
        selectedMethod={booking.paymentMethod}
        onSelect={booking.setPaymentMethod}
        disabled={booking.isBooking}
      />
      <View>
        <Checkbox
          label={t('booking.options.womanTraveller')}
          value={womanTravellerConfirmed}
          onValueChange={setWomanTravellerConfirmed}
          disabled={booking.isBooking}
        />
        <Checkbox
          label={t('booking.options.maleCompanion')}
          value={hasMaleCompanion}
          onValueChange={setHasMaleCompanion}
          disabled={booking.isBooking}
        />
      </View>
      <Button
        label={t('booking.options.book', { rideType: t(`common.rideType.${booking.rideType}`) })}
        trailingLabel={
          selectedOption && formatRupees(selectedOption.estimatedFare + quote.carriedFee)
        }
        disabled={isOffline || !selectedOption || !womanTravellerConfirmed}
        isLoading={booking.isBooking}
        onPress={() => booking.submitBooking({ womanTravellerConfirmed, hasMaleCompanion })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  adjustments: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
