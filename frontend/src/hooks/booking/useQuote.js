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

export function useBookingQuote(pickup, drop) {
  return useQuote({
    queryKey: quoteKeys.booking(pickup, drop),
    queryFn: () => createQuote({ pickup, drop }),
    enabled: Boolean(pickup && drop),
  });
}
