import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FareTerms, FareTermsSkeleton } from '../../components/booking/FareTerms';
import { PaymentMethodPicker } from '../../components/payment/PaymentMethodPicker';
import { Button, Checkbox, Notice } from '../../components/ui';
import { useIsOffline } from '../../stores/connectionStore';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRupees } from '../../utils/format';
import { UnpaidTripsFooter } from './payment/UnpaidTripsFooter';
import { RiderPicker } from './RiderPicker';
import { BookLaterButton, ScheduleButton, ScheduleRow } from './scheduling/ScheduleButtons';

/**
 * The fare limit and any carried fee are pinned with Book, so they cannot scroll out of view.
 * `booking` is the result of `useRideBooking`.
 */
export function BookingFooter({ booking, onOpenFees, onConfirmPickup }) {
  const { t } = useTranslation();
  const { quote, selectedOption, schedule, choices, updateChoices, bookingError } = booking;

  if (quote?.unpaidTripsAmount) {
    return <UnpaidTripsFooter amount={quote.unpaidTripsAmount} onOpenFees={onOpenFees} />;
  }
  return (
    <>
      {schedule && (
        <ScheduleButton
          ButtonComponent={ScheduleRow}
          schedule={schedule}
          disabled={booking.isBooking}
        />
      )}
      {selectedOption ? (
        <FareTerms
          option={selectedOption}
          carriedFee={quote.carriedFee}
          carriedFeeSince={quote.carriedFeeSince}
          schedule={schedule}
          onOpenFees={onOpenFees}
        />
      ) : (
        <FareTermsSkeleton />
      )}
      <View style={styles.row}>
        <View style={styles.fill}>
          <PaymentMethodPicker
            methods={booking.paymentMethods}
            selectedMethod={choices.paymentMethod}
            onSelect={(paymentMethod) => updateChoices({ paymentMethod })}
            disabled={booking.isBooking}
          />
        </View>
        <RiderPicker disabled={booking.isBooking} />
      </View>
      <View>
        <Checkbox
          label={t('booking.options.womanTraveller')}
          value={choices.womanTravellerConfirmed}
          onValueChange={(womanTravellerConfirmed) => updateChoices({ womanTravellerConfirmed })}
          disabled={booking.isBooking}
        />
        <Checkbox
          label={t('booking.options.maleCompanion')}
          value={choices.hasMaleCompanion}
          onValueChange={(hasMaleCompanion) => updateChoices({ hasMaleCompanion })}
          disabled={booking.isBooking}
        />
      </View>
      {selectedOption && booking.isQuoteRefreshed && (
        <Notice tone="accent" icon="refresh-cw" message={t('booking.options.quoteRefreshed')} />
      )}
      {booking.isCheckingOutcome && (
        <Notice tone="accent" icon="refresh-cw" message={t('booking.options.checkingBooking')} />
      )}
      {booking.isNotBooked && <Notice tone="danger" message={t('booking.options.notBooked')} />}
      {bookingError && <BookingErrorNotice error={bookingError} />}
      <BookButton booking={booking} onConfirmPickup={onConfirmPickup} />
    </>
  );
}

function BookingErrorNotice({ error }) {
  const { t } = useTranslation();
  const message =
    error.code === 'limit_reached' ? t('scheduling.limitReached') : getErrorMessage(error);
  return <Notice tone="danger" message={message} />;
}

function BookButton({ booking, onConfirmPickup }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { quote, selectedOption, schedule, choices, pickupStatus } = booking;

  if (pickupStatus === 'locating') {
    return <Button disabled label={t('booking.options.locating')} />;
  }
  if (pickupStatus === 'unavailable') {
    return (
      <>
        <Notice message={t('booking.home.locationUnavailable')} />
        <Button label={t('booking.options.confirmPickup')} onPress={onConfirmPickup} />
      </>
    );
  }
  return (
    <View style={styles.row}>
      <Button
        style={styles.fill}
        label={t(schedule ? 'scheduling.book' : 'booking.options.book', {
          rideType: t(`common.rideType.${booking.rideType}`),
        })}
        trailingLabel={
          selectedOption && formatRupees(selectedOption.estimatedFare + quote.carriedFee)
        }
        disabled={isOffline || !selectedOption || !choices.womanTravellerConfirmed}
        isLoading={booking.isBooking}
        onPress={booking.submitBooking}
      />
      {!schedule && (
        <ScheduleButton ButtonComponent={BookLaterButton} disabled={booking.isBooking} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
