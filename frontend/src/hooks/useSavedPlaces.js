import { useQuery } from '@tanstack/react-query';

import { queryClient } from '../services/queryClient';
import { fetchRecentPlaces, fetchSavedPlaces } from '../services/savedPlaces';

const SAVED_PLACES_KEY = ['account', 'savedPlaces'];
const RECENT_PLACES_KEY = ['rides', 'recentPlaces'];

export function useSavedPlaces() {
  return useQuery({ queryKey: SAVED_PLACES_KEY, queryFn: fetchSavedPlaces });
}

/** Her latest destinations. They are only shortcuts, so a failed request gives an empty list. */
export function useRecentPlaces() {
  const { data } = useQuery({ queryKey: RECENT_PLACES_KEY, queryFn: fetchRecentPlaces });
  return data ?? [];
}

/** Recent places omit saved ones, so a change affects both lists. */
export function refetchPlaceLists() {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: SAVED_PLACES_KEY }),
    queryClient.invalidateQueries({ queryKey: RECENT_PLACES_KEY }),
  ]);
}
