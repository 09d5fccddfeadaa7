import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { appKeys, schedulingKeys } from '../../services/api/queryKeys';
import { bookRide } from '../../services/api/rides';
import { fetchScheduledRides, scheduleRide } from '../../services/api/scheduledRides';
import { requestNotificationPermission } from '../../services/notifications/notifications';
import { useBookingStore } from '../../stores/bookingStore';
import { applyRide, isRideActive, refreshRide, useRideStore } from '../../stores/rideStore';

const OUTCOME_RETRY_INTERVAL_MS = 3000;

/** A scheduled ride does not carry its quoteId, so it is identified by what was booked. */
function matchesRequest(scheduledRide, { quote, body }) {
  return (
    Date.parse(scheduledRide.pickupAt) === Date.parse(quote.pickupAt) &&
    scheduledRide.pickup.label === quote.pickup.label &&
    scheduledRide.drop.label === quote.drop.label &&
    scheduledRide.rideType === body.rideType &&
    scheduledRide.guest?.phone === body.guest?.phone &&
    Boolean(scheduledRide.series) === Boolean(body.weekdays)
  );
}

async function findScheduledRide(request) {
  const { items } = await fetchScheduledRides();
  return items.find((scheduledRide) => matchesRequest(scheduledRide, request));
}

async function findActiveRide() {
  await refreshRide();
  const { ride } = useRideStore.getState();
  return isRideActive(ride) ? ride : undefined;
}

/**
 * The mutation `booking` takes `{quote, body}` and books for now, or for the quote's `pickupAt`.
 * After a lost response, the server is polled until it shows whether the booking exists.
 */
export function useBookingRequest({ onScheduled, onError }) {
  const queryClient = useQueryClient();

  function showBooking(bookedRide, { quote }) {
    if (quote.pickupAt) {
      queryClient.invalidateQueries({ queryKey: schedulingKeys.all });
      useBookingStore.getState().resetBooking();
      onScheduled(bookedRide);
    } else {
      applyRide(bookedRide);
    }
    // Requested afterwards, so that the prompt never delays the booking.
    requestNotificationPermission();
  }

  async function checkIsBooked(request) {
    const bookedRide = await (request.quote.pickupAt
      ? findScheduledRide(request)
      : findActiveRide());
    if (bookedRide) {
      showBooking(bookedRide, request);
    }
    return Boolean(bookedRide);
  }

  const booking = useMutation({
    mutationFn: ({ quote, body }) => (quote.pickupAt ? scheduleRide(body) : bookRide(body)),
    onSuccess: showBooking,
    onError,
  });
  const isOutcomeUnknown = Boolean(booking.error?.isOutcomeUnknown);
  const { data: isBooked } = useQuery({
    queryKey: appKeys.bookingOutcome(booking.submittedAt),
    queryFn: () => checkIsBooked(booking.variables),
    enabled: isOutcomeUnknown,
    retry: true,
    retryDelay: OUTCOME_RETRY_INTERVAL_MS,
    gcTime: 0,
  });

  return {
    booking,
    isCheckingOutcome: isOutcomeUnknown && isBooked === undefined,
    isNotBooked: isOutcomeUnknown && isBooked === false,
  };
}
