import { useQuery } from '@tanstack/react-query';
import { quoteKeys } from '../../services/api/queryKeys';
import { createQuote } from '../../services/api/quotes';

/** A quote expires and can be accepted once, so it is not cached after its screen closes. */
export function useQuote({ queryKey, queryFn, enabled }) {
  const query = useQuery({ queryKey, queryFn, enabled, gcTime: 0 });
  return {
    // A quote that is being replaced is hidden, so that its fare cannot change during a tap.
    quote: query.isSuccess && !query.isFetching ? query.data : null,
    quoteError: query.isFetching ? null : query.error,
    refetchQuote: () => query.refetch(),
    latestQuote: query.data,
    isPending: query.isPending,
  };
}

/** Without `pickupAt`, the quote is for a ride now. */
export function useBookingQuote(pickup, drop, pickupAt) {
  return useQuote({
    queryKey: quoteKeys.booking(pickup, drop, pickupAt),
    queryFn: () => createQuote({ pickup, drop, pickupAt }),
    enabled: Boolean(pickup && drop),
  });
}
