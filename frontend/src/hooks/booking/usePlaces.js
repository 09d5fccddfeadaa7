import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { fetchNearestPlace, fetchPickupEstimate, searchPlaces } from '../../services/api/places';
import { placeKeys } from '../../services/api/queryKeys';

const SEARCH_DEBOUNCE_MS = 200;
const PICKUP_ETA_POLL_INTERVAL_MS = 30_000;

/**
 * Labels `point` with the nearest known place and keeps its exact coordinates. `place` is null
 * during the lookup. A failed lookup gives a generic label, so that it never blocks a booking.
 *
 * @param {{lat: number, lng: number} | null | undefined} point
 */
export function usePlaceAtPoint(point) {
  const { t } = useTranslation();
  const { data: nearestPlace, isLoading } = useQuery({
    queryKey: placeKeys.nearest(point),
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

/**
 * Searches when typing pauses. The previous results stay until the next ones arrive, and
 * `isOutdated` is true while they belong to an earlier `searchText`.
 */
export function usePlaceSearch(searchText, near) {
  const trimmedText = searchText.trim();
  const [query] = useDebounce(trimmedText, SEARCH_DEBOUNCE_MS);
  const { data, isPending, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: placeKeys.search(query, near),
    queryFn: () => searchPlaces({ query, near }),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
    staleTime: Infinity,
  });
  const isOutdated = isPlaceholderData || query !== trimmedText;
  return { data, isPending, isError, isOutdated, refetch };
}

/** Returns the seconds that the nearest free driver needs to reach `point`, or null if unknown. */
export function usePickupEta(point) {
  const query = useQuery({
    queryKey: placeKeys.pickupEstimate(point),
    queryFn: () => fetchPickupEstimate(point),
    enabled: Boolean(point),
    refetchInterval: PICKUP_ETA_POLL_INTERVAL_MS,
  });
  return query.isSuccess ? query.data.pickupEtaS : null;
}
