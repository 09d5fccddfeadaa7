import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { changeDestination, createDestinationQuote } from '../services/destination';
import { isQuoteOutdated } from '../services/quotes';
import { showToast } from '../stores/toastStore';
import { getPassengerPosition } from './usePassengerPosition';
import { useRideAction } from './useRideAction';
import { useStalePositionAge } from './useStalePositionAge';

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
