import { useBookingStore } from '../stores/bookingStore';
import { useQuote } from './useQuote';

function findAlternativeOption(options, failedRideType) {
  const otherOptions = options.filter(({ rideType }) => rideType !== failedRideType);
  return otherOptions.find(({ pickupEtaS }) => pickupEtaS !== null) ?? otherOptions[0];
}

/** Prepares another booking of the trip of `ride`, whose search found no driver. */
export function useRebooking(ride) {
  const { setPickup, setDrop, setRideType } = useBookingStore();
  const quote = useQuote(ride.pickup, ride.drop);

  function restoreBooking(rideType) {
    setPickup(ride.pickup);
    setDrop(ride.drop);
    setRideType(rideType);
  }

  return {
    restoreBooking,
    alternativeOption: quote.data && findAlternativeOption(quote.data.options, ride.rideType),
    carriedFee: quote.data?.carriedFee,
    isLoadingAlternative: quote.isPending,
  };
}
