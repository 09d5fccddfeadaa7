import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchNearestPlace } from '../services/places';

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
