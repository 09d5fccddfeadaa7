import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { changeDestination, createDestinationQuote } from '../../services/api/destination';
import { quoteKeys } from '../../services/api/queryKeys';
import { isQuoteOutdated } from '../../services/api/quotes';
import { showToast } from '../../stores/toastStore';
import { useQuote } from '../booking/useQuote';
import { getPassengerPosition } from './usePassengerPosition';
import { useRideAction } from './useRide';
import { useStalePositionAge } from './useRouteProgress';

/** Quotes the trip to `drop` and accepts that quote. A retry sends the same quoteId. */
export function useDestinationChange({ ride, drop, onChanged }) {
  const { t } = useTranslation();
  const rideId = ride.id;
  const isDriverOffline = useStalePositionAge() !== null;
  const { quote, quoteError, refetchQuote } = useQuote({
    queryKey: quoteKeys.destination(rideId, drop),
    queryFn: () => createDestinationQuote(rideId, { drop, position: getPassengerPosition(rideId) }),
  });
  const change = useRideAction((quoteId) => changeDestination(rideId, quoteId));
  const isQuoteRefreshed = isQuoteOutdated(change.error);
  // After a lost response, only the reloaded ride shows that the change was applied.
  const hasNewDrop = ride.drop.lat === drop.lat && ride.drop.lng === drop.lng;
  const isChanged = change.isSuccess || (Boolean(change.error?.isOutcomeUnknown) && hasNewDrop);

  const reportChange = useEffectEvent(() => {
    showToast({
      message: t(isDriverOffline ? 'destination.changedDriverOffline' : 'destination.changed'),
    });
    onChanged();
  });

  useEffect(() => {
    if (isChanged) {
      reportChange();
    }
  }, [isChanged]);

  function acceptQuote() {
    change.mutate(quote.id, { onError: (error) => isQuoteOutdated(error) && refetchQuote() });
  }

  return {
    quote,
    quoteError,
    retryQuote: refetchQuote,
    isQuoteRefreshed,
    acceptQuote,
    isAccepting: change.isPending,
    acceptError: isQuoteRefreshed ? null : change.error,
  };
}
