import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchDriverRequests, respondToOffer } from '../../services/api/driver';
import { queryClient } from '../../services/api/queryClient';
import { driverKeys, rideKeys } from '../../services/api/queryKeys';
import { applyRide, useRideStore, withdrawOffer } from '../../stores/rideStore';
import { showError } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { usePagedQuery } from '../common/usePagedQuery';
import { useRepeatingAlert } from '../common/useRepeatingAlert';
import { useCountdown } from '../common/useServerClock';

/** @param {import('../../services/api/apiTypes').components['schemas']['OfferView']} offer */
export function useOfferResponse({ rideId, offeredAt, expiresAt }) {
  const remainingSeconds = useCountdown(expiresAt);
  useRepeatingAlert();

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: ({ accepted }) => respondToOffer({ rideId, accepted }),
    onSuccess: (ride) => (ride ? applyRide(ride) : withdrawOffer(rideId)),
    onError: handleError,
  });

  // A transient error is shown on the offer's screen, which closes if the server has the response.
  function handleError(requestError) {
    if (requestError.isTransient) {
      queryClient.invalidateQueries({ queryKey: rideKeys.snapshot });
      return;
    }
    showError(requestError);
    // The ride may have been offered again while the request was in flight.
    if (useRideStore.getState().offer?.expiresAt === expiresAt) {
      withdrawOffer(rideId);
    }
  }

  // The offer.withdrawn event does not arrive while the socket is down.
  useEffect(() => {
    if (remainingSeconds === 0 && !isPending) {
      withdrawOffer(rideId);
    }
  }, [remainingSeconds, isPending, rideId]);

  return {
    remainingSeconds,
    totalSeconds: (Date.parse(expiresAt) - Date.parse(offeredAt)) / 1000,
    errorMessage: error?.isTransient ? getErrorMessage(error) : null,
    acceptOffer: () => mutate({ accepted: true }),
    declineOffer: () => mutate({ accepted: false }),
    isAccepting: isPending && variables.accepted,
    isDeclining: isPending && !variables.accepted,
  };
}

export function usePastOffers() {
  return usePagedQuery(driverKeys.requests, (cursor) => fetchDriverRequests({ cursor }));
}
