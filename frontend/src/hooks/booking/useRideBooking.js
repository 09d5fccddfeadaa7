import { useMutation, useQuery } from '@tanstack/react-query';
import { appKeys } from '../../services/api/queryKeys';
import { isQuoteOutdated } from '../../services/api/quotes';
import { bookRide } from '../../services/api/rides';
import { getDevice } from '../../services/device';
import { requestNotificationPermission } from '../../services/notifications/notifications';
import { useBookingStore } from '../../stores/bookingStore';
import { applyRide, isRideActive, refreshRide, useRideStore } from '../../stores/rideStore';
import { reopenSafetyCheck } from '../../stores/safetyCheckStore';
import { getPickupEta } from '../../utils/ride/pickup';
import { usePaymentMethods } from '../common/useConfig';
import { useSafetyState } from '../safety/useSafetyState';
import { usePickupSync } from './usePickupSync';
import { useBookingQuote } from './useQuote';

const OUTCOME_RETRY_INTERVAL_MS = 3000;

/** Shows the ride that a booking created, if any. Resolves to whether there is one. */
async function loadBookedRide() {
  await refreshRide();
  const isBooked = isRideActive(useRideStore.getState().ride);
  if (isBooked) {
    requestNotificationPermission();
  }
  return isBooked;
}

/** After the mutation `booking` lost its response, polls the current ride until the server answers. */
function useBookingOutcome(booking) {
  const isOutcomeUnknown = Boolean(booking.error?.isOutcomeUnknown);
  const { data: isBooked } = useQuery({
    queryKey: appKeys.bookingOutcome(booking.submittedAt),
    queryFn: loadBookedRide,
    enabled: isOutcomeUnknown,
    retry: true,
    retryDelay: OUTCOME_RETRY_INTERVAL_MS,
    gcTime: 0,
  });
  return {
    isCheckingOutcome: isOutcomeUnknown && isBooked === undefined,
    isNotBooked: isOutcomeUnknown && isBooked === false,
  };
}

/**
 * Quotes the booking draft and books the selected option. A retry sends the same quoteId, for
 * which the server returns the same ride.
 */
export function useRideBooking() {
  const draft = useBookingStore();
  const { pickup, drop, rideType, choices } = draft;
  const { haptics } = getDevice();
  const paymentMethods = usePaymentMethods();
  const { quote, quoteError, refetchQuote } = useBookingQuote(pickup, drop);

  const booking = useMutation({
    mutationFn: bookRide,
    onSuccess: (ride) => {
      applyRide(ride);
      // Requested during the driver search, so that the prompt never delays the booking.
      requestNotificationPermission();
    },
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
  const { isCheckingOutcome, isNotBooked } = useBookingOutcome(booking);
  // The choices stay locked during the check: a ride that already exists would ignore a change.
  const isBooking = booking.isPending || isCheckingOutcome;
  const { pickupStatus } = usePickupSync({ isPaused: isBooking });
  const isQuoteRefreshed = isQuoteOutdated(booking.error);
  const hasCheck = Boolean(useSafetyState()?.check);
  const isCheckAnswered = booking.error?.code === 'safety_check_unanswered' && !hasCheck;
  const hasUnpaidTrips = booking.error?.code === 'unpaid_trips';
  const isErrorHandled =
    isQuoteRefreshed || isCheckAnswered || hasUnpaidTrips || booking.error?.isOutcomeUnknown;

  function selectRideType(selectedRideType) {
    haptics.playSelection();
    draft.setRideType(selectedRideType);
  }

  function updateChoices(changes) {
    haptics.playSelection();
    draft.updateChoices(changes);
  }

  return {
    pickup,
    pickupStatus: isBooking ? 'ready' : pickupStatus,
    drop,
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
    submitBooking: () => booking.mutate({ quoteId: quote.id, rideType, ...choices }),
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
  const { setPlace, setRideType } = useBookingStore();
  const { latestQuote, isPending } = useBookingQuote(ride.pickup, ride.drop);

  function restoreBooking(rideType) {
    setPlace('pickup', ride.pickup);
    setPlace('drop', ride.drop);
    setRideType(rideType);
  }

  return {
    restoreBooking,
    alternativeOption: latestQuote && findAlternativeOption(latestQuote.options, ride),
    carriedFee: latestQuote?.carriedFee,
    isLoadingAlternative: isPending,
  };
}
