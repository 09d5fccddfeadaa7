import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { searchPlaces } from '../services/places';

const DEBOUNCE_MS = 200;

/**
 * Searches when typing pauses. The previous results stay until the next ones arrive, and
 * `isOutdated` is true while they belong to an earlier `searchText`.
 */
export function usePlaceSearch(searchText, near) {
  const trimmedText = searchText.trim();
  const [query] = useDebounce(trimmedText, DEBOUNCE_MS);
  const { data, isPending, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: ['places', query, near],
    queryFn: () => searchPlaces({ query, near }),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
    staleTime: Infinity,
  });
  const isOutdated = isPlaceholderData || query !== trimmedText;
  return { data, isPending, isError, isOutdated, refetch };
}
