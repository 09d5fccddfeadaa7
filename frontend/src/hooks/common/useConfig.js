import { useQuery } from '@tanstack/react-query';
import { fetchConfig } from '../../services/api/config';
import { appKeys } from '../../services/api/queryKeys';

// A process can live for days, and must still fetch a new minAppVersion.
const STALE_TIME_MS = 60 * 60_000;
const DEFAULT_TIME_ZONE = 'Asia/Kolkata';

/** Returns the server's public settings, or undefined until they have loaded. */
export function useConfig() {
  return useQuery({
    queryKey: appKeys.config,
    queryFn: fetchConfig,
    staleTime: STALE_TIME_MS,
    retry: true,
  }).data;
}

/** Cash needs no service, so it is offered even before the server's settings have loaded. */
export function usePaymentMethods() {
  return useConfig()?.paymentMethods ?? ['cash'];
}

/** Returns the service's IANA time zone, or the server's default until its settings have loaded. */
export function useTimeZone() {
  return useConfig()?.timeZone ?? DEFAULT_TIME_ZONE;
}
