import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { fetchNearestPlace, searchPlaces } from '../../services/api/places';

/**
 * Names `point` after the nearest known place and keeps its exact coordinates. `place` is null
 * during the lookup. A failed lookup gives a generic label, so that it never blocks a booking.
 *
 * @param {{lat: number, lng: number} | null | undefined} point
 */
export function usePlaceAtPoint(point) {
  const { t } = useTranslation();
  const { data: nearestPlace, isLoading } = useQuery({
    queryKey: ['nearestPlace', point],
    queryFn: () => fetchNearestPlace(point),
    enabled: Boolean(point),
    staleTime: Infinity,
  });

  const place = useMemo(() => {
    if (!point || isLoading) {
      return null;
    }
    const label = nearestPlace?.label ?? t('booking.unnamedPlace');
    return { lat: point.lat, lng: point.lng, label, area: nearestPlace?.area };
  }, [point, isLoading, nearestPlace, t]);

  return { place, isLoading };
}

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
