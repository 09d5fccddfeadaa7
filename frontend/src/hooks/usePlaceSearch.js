import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { searchPlaces } from '../services/places';

const DEBOUNCE_MS = 200;

/** Searches when typing pauses. The previous results stay until the next ones arrive. */
export function usePlaceSearch(searchText, near) {
  const [query] = useDebounce(searchText.trim(), DEBOUNCE_MS);
  return useQuery({
    queryKey: ['places', query, near],
    queryFn: () => searchPlaces({ query, near }),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
    staleTime: Infinity,
  });
}
