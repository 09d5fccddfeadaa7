import { useMutation } from '@tanstack/react-query';

import { requestNotificationPermission } from '../services/notifications';
import { isQuoteOutdated } from '../services/quotes';
import { bookRide } from '../services/rides';
import { useBookingStore } from '../stores/bookingStore';
import { applyRide, refreshRide } from '../stores/rideStore';
import { reopenSafetyCheck } from '../stores/safetyCheckStore';
import { useHaptics } from './useHaptics';
import { usePaymentMethods } from './usePaymentMethods';
import { usePickupSync } from './usePickupSync';
import { useQuote } from './useQuote';
import { useSafetyState } from './useSafetyState';

/**
 * Quotes the booking draft and books the selected option. A retry sends the same quoteId, for
 * which the server returns the same ride.
 */
export function useRideBooking() {
  const draft = useBookingStore();
  const { pickup, drop, rideType, choices } = draft;
  const haptics = useHaptics();
  const paymentMethods = usePaymentMethods();
  const quoteQuery = useQuote(pickup, drop);
  // A quote that is being replaced is hidden, so that its fare cannot change during a tap.
  const quote = quoteQuery.isSuccess && !quoteQuery.isFetching ? quoteQuery.data : null;

  const booking = useMutation({
    mutationFn: bookRide,
    onSuccess: (ride) => {
      applyRide(ride);
      // Asked while she waits for a driver, so that the prompt never delays the booking.
      requestNotificationPermission();
    },
    onError: (error) => {
      // After `unpaid_trips`, the new quote has the amount, until the trips are paid.
      if (isQuoteOutdated(error) || error.code === 'unpaid_trips') {
        quoteQuery.refetch();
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
  const { pickupStatus } = usePickupSync({ isPaused: booking.isPending });
  const isQuoteRefreshed = isQuoteOutdated(booking.error);
  const hasCheck = Boolean(useSafetyState()?.check);
  const isCheckAnswered = booking.error?.code === 'safety_check_unanswered' && !hasCheck;
  const isRefusedAsUnpaid = booking.error?.code === 'unpaid_trips';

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
    pickupStatus: booking.isPending ? 'ready' : pickupStatus,
    drop,
    rideType,
    selectRideType,
    paymentMethods,
    choices,
    updateChoices,
    quote,
    selectedOption: quote?.options.find((option) => option.rideType === rideType),
    quoteError: quoteQuery.isFetching ? null : quoteQuery.error,
    retryQuote: () => quoteQuery.refetch(),
    isQuoteRefreshed,
    submitBooking: () => booking.mutate({ quoteId: quote.id, rideType, ...choices }),
    isBooking: booking.isPending,
    bookingError: isQuoteRefreshed || isCheckAnswered || isRefusedAsUnpaid ? null : booking.error,
  };
}
