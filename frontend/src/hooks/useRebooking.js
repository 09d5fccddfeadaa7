import { useBookingStore } from '../stores/bookingStore';
import { getPickupEta } from '../utils/pickupEta';
import { useQuote } from './useQuote';

function findAlternativeOption(options, ride) {
  return options
    .map((option) => ({ ...option, pickupEtaS: getPickupEta(option, ride.hasMaleCompanion) }))
    .find(({ rideType, pickupEtaS }) => rideType !== ride.rideType && pickupEtaS !== null);
}

/** Prepares another booking of the trip of `ride`, whose search found no driver. */
export function useRebooking(ride) {
  const { setPlace, setRideType } = useBookingStore();
  const quote = useQuote(ride.pickup, ride.drop);

  function restoreBooking(rideType) {
    setPlace('pickup', ride.pickup);
    setPlace('drop', ride.drop);
    setRideType(rideType);
  }

  return {
    restoreBooking,
    alternativeOption: quote.data && findAlternativeOption(quote.data.options, ride),
    carriedFee: quote.data?.carriedFee,
    isLoadingAlternative: quote.isPending,
  };
}
