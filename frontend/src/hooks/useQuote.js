import { useQuery } from '@tanstack/react-query';

import { createQuote } from '../services/quotes';

/** A quote expires and can be booked once, so it is not cached after its screen closes. */
export function useQuote(pickup, drop) {
  return useQuery({
    queryKey: ['quote', pickup, drop],
    queryFn: () => createQuote({ pickup, drop }),
    enabled: Boolean(pickup && drop),
    gcTime: 0,
  });
}
