import { useQuery } from '@tanstack/react-query';

import { fetchApplication, fetchApplications, rejectDriver } from '../services/driverReview';
import { useOperationsAction } from './useOperationsAction';
import { useWorkload } from './useOperationsData';
import { usePagedQuery } from './usePagedQuery';

export function useApplications(verification) {
  return usePagedQuery(['operations', 'applications', verification], (cursor) =>
    fetchApplications({ verification, cursor }),
  );
}

/** Her position among the pending applications, from 1. Null unless she is on a loaded page. */
export function useQueuePosition(driverId) {
  const pages = useApplications('pending').data?.pages ?? [];
  const pendingCount = useWorkload()?.pendingDriverCount;
  const position = pages.flatMap(({ items }) => items).findIndex(({ id }) => id === driverId) + 1;
  return position > 0 && position <= pendingCount ? { position, pendingCount } : null;
}

export function useApplication(driverId) {
  return useQuery({
    queryKey: ['operations', 'application', driverId],
    queryFn: () => fetchApplication(driverId),
  });
}

/** `mutate` takes the reason. */
export function useDriverRejection(
  { id, submittedAt, verification },
  { parts, successMessage, onSuccess },
) {
  return useOperationsAction({
    mutationFn: (reason) => rejectDriver(id, { reason, parts, submittedAt, verification }),
    successMessage,
    onSuccess,
  });
}
