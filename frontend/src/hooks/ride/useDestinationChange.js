import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { changeDestination, createDestinationQuote } from '../../services/api/destination';
import { queryClient } from '../../services/api/queryClient';
import { isQuoteOutdated } from '../../services/api/quotes';
import { putPassengerPosition } from '../../services/api/rides';
import { readPhoneFix } from '../../services/tracking/phonePosition';
import { showToast } from '../../stores/toastStore';
import { useRideAction } from './useRide';
import { useStalePositionAge } from './useRouteProgress';

/** Quotes the trip to `drop` and accepts that quote. A retry sends the same quoteId. */
export function useDestinationChange({ rideId, drop, onChanged }) {
  const { t } = useTranslation();
  const isDriverOffline = useStalePositionAge() !== null;
  const quoteQuery = useQuery({
    queryKey: ['destinationQuote', rideId, drop],
    queryFn: () => createDestinationQuote(rideId, { drop, position: getPassengerPosition(rideId) }),
    gcTime: 0,
  });
  // A quote that is being replaced is hidden, so that its fare cannot change during a tap.
  const quote = quoteQuery.isSuccess && !quoteQuery.isFetching ? quoteQuery.data : null;
  const change = useRideAction((quoteId) => changeDestination(rideId, quoteId));
  const isQuoteRefreshed = isQuoteOutdated(change.error);

  function acceptQuote() {
    change.mutate(quote.id, {
      onSuccess() {
        showToast({
          message: t(isDriverOffline ? 'destination.changedDriverOffline' : 'destination.changed'),
        });
        onChanged();
      },
      onError: (error) => isQuoteOutdated(error) && quoteQuery.refetch(),
    });
  }

  return {
    quote,
    quoteError: quoteQuery.isFetching ? null : quoteQuery.error,
    retryQuote: () => quoteQuery.refetch(),
    isQuoteRefreshed,
    acceptQuote,
    isAccepting: change.isPending,
    acceptError: isQuoteRefreshed ? null : change.error,
  };
}

const SEND_INTERVAL_MS = 10_000;

function buildQueryKey(rideId) {
  return ['passengerPosition', rideId];
}

async function sendPosition(rideId) {
  const position = await readPhoneFix();
  if (position) {
    // A failed position is not retried: the next one replaces it.
    await putPassengerPosition(rideId, position).catch(() => {});
  }
  return position;
}

/** Sends the passenger's position while mounted, if already permitted. Returns the latest one. */
export function usePassengerPosition(rideId) {
  return useQuery({
    queryKey: buildQueryKey(rideId),
    queryFn: () => sendPosition(rideId),
    refetchInterval: SEND_INTERVAL_MS,
    gcTime: 0,
  }).data;
}

/** The latest position of a mounted usePassengerPosition. A request never waits for a new one. */
export function getPassengerPosition(rideId) {
  return queryClient.getQueryData(buildQueryKey(rideId)) ?? undefined;
}
