import { isQuoteOutdated } from '../../services/api/quotes';
import { getDevice } from '../../services/device';
import { useBookingStore } from '../../stores/bookingStore';
import { refreshRide } from '../../stores/rideStore';
import { reopenSafetyCheck } from '../../stores/safetyCheckStore';
import { getPickupEta } from '../../utils/ride/pickup';
import { usePaymentMethods } from '../common/useConfig';
import { useSafetyState } from '../safety/useSafetyState';
import { useBookingRequest } from './useBookingRequest';
import { usePickupSync } from './usePickupSync';
import { useBookingQuote } from './useQuote';

/**
 * Quotes the booking draft and books the selected option. A retry sends the same quoteId, for
 * which the server returns the same ride. `onScheduled` receives a ride that was booked ahead.
 */
export function useRideBooking({ onScheduled }) {
  const draft = useBookingStore();
  const { pickup, drop, schedule, guest, rideType, choices } = draft;
  const { haptics } = getDevice();
  const paymentMethods = usePaymentMethods();
  const { quote, quoteError, refetchQuote } = useBookingQuote(pickup, drop, schedule?.pickupAt);

  const { booking, isCheckingOutcome, isNotBooked } = useBookingRequest({
    onScheduled,
    onError: (error) => {
      // After `unpaid_trips`, the new quote has the amount, until the trips are paid.
      if (isQuoteOutdated(error) || error.code === 'unpaid_trips') {
        refetchQuote();
      }
      if (error.code === 'safety_check_unanswered') {
        reopenSafetyCheck();
      }
      if (error.code === 'active_ride_exists') {
        // If this fails too, the booking error stays on screen and Book repeats both requests.
        refreshRide().catch(() => {});
      }
    },
  });
  // The choices stay locked during the check: a ride that already exists would ignore a change.
  const isBooking = booking.isPending || isCheckingOutcome;
  const { pickupStatus } = usePickupSync({ isPaused: isBooking });
  const isQuoteRefreshed = isQuoteOutdated(booking.error);
  const hasCheck = Boolean(useSafetyState()?.check);
  const isCheckAnswered = booking.error?.code === 'safety_check_unanswered' && !hasCheck;
  const hasUnpaidTrips = booking.error?.code === 'unpaid_trips';
  const isTimeCorrected =
    booking.error?.code === 'pickup_time_out_of_range' &&
    booking.variables.quote.pickupAt !== quote?.pickupAt;
  const isErrorHandled =
    isTimeCorrected ||
    isQuoteRefreshed ||
    isCheckAnswered ||
    hasUnpaidTrips ||
    booking.error?.isOutcomeUnknown;

  function selectRideType(selectedRideType) {
    haptics.playSelection();
    draft.setRideType(selectedRideType);
  }

  function updateChoices(changes) {
    haptics.playSelection();
    draft.updateChoices(changes);
  }

  function submitBooking() {
    const body = {
      quoteId: quote.id,
      rideType,
      ...choices,
      guest: guest ?? undefined,
      weekdays: schedule?.weekdays ?? undefined,
    };
    booking.mutate({ quote, body });
  }

  return {
    pickup,
    pickupStatus: isBooking ? 'ready' : pickupStatus,
    drop,
    schedule,
    rideType,
    selectRideType,
    paymentMethods,
    choices,
    updateChoices,
    quote,
    selectedOption: quote?.options.find((option) => option.rideType === rideType),
    quoteError,
    retryQuote: refetchQuote,
    isQuoteRefreshed,
    submitBooking,
    isBooking,
    isCheckingOutcome,
    isNotBooked,
    bookingError: isErrorHandled ? null : booking.error,
  };
}

function findAlternativeOption(options, ride) {
  return options
    .map((option) => ({ ...option, pickupEtaS: getPickupEta(option, ride.hasMaleCompanion) }))
    .find(({ rideType, pickupEtaS }) => rideType !== ride.rideType && pickupEtaS !== null);
}

/** Prepares another booking of the trip of `ride`, whose search found no driver. */
export function useRebooking(ride) {
  const { setPlace, setRideType, setGuest } = useBookingStore();
  const { latestQuote, isPending } = useBookingQuote(ride.pickup, ride.drop);

  function restoreBooking(rideType) {
    setPlace('pickup', ride.pickup);
    setPlace('drop', ride.drop);
    setRideType(rideType);
    setGuest(ride.guest);
  }

  return {
    restoreBooking,
    alternativeOption: latestQuote && findAlternativeOption(latestQuote.options, ride),
    carriedFee: latestQuote?.carriedFee,
    isLoadingAlternative: isPending,
  };
}
