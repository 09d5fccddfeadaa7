import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { fetchFleet, fetchToday } from '../../services/api/operations/today';
import { operationsKeys } from '../../services/api/queryKeys';

const POLL_INTERVAL_MS = 10_000;

/** The server audits reads of the fleet, so a screen that is not focused must not poll. */
function useFocusedPolling(queryKey, queryFn) {
  const isFocused = useIsFocused();
  return useQuery({ queryKey, queryFn, subscribed: isFocused, refetchInterval: POLL_INTERVAL_MS });
}

export function useToday() {
  return useFocusedPolling(operationsKeys.today, fetchToday);
}

export function useFleet() {
  return useFocusedPolling(operationsKeys.fleet, fetchFleet);
}
