import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  approveDriver,
  fetchApplication,
  fetchApplications,
  rejectDriver,
} from '../../services/api/driverReview';
import { operationsKeys } from '../../services/api/queryKeys';
import { showError } from '../../stores/toastStore';
import { usePagedQuery } from '../common/usePagedQuery';
import { useSelection } from '../common/useSelection';
import { useOperationsAction } from './useOperationsAction';
import { useWorkload } from './useOperationsQueries';

export function useApplications(verification) {
  return usePagedQuery(operationsKeys.applications(verification), (cursor) =>
    fetchApplications({ verification, cursor }),
  );
}

/** The 1-based position of `driverId` among pending applications; null if on no loaded page. */
export function useQueuePosition(driverId) {
  const pages = useApplications('pending').data?.pages ?? [];
  const pendingCount = useWorkload()?.pendingDriverCount;
  const position = pages.flatMap(({ items }) => items).findIndex(({ id }) => id === driverId) + 1;
  return position > 0 && position <= pendingCount ? { position, pendingCount } : null;
}

export function useApplication(driverId) {
  return useQuery({
    queryKey: operationsKeys.application(driverId),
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

export const APPROVAL_CHECKS = [
  'documentsReadable',
  'selfieMatches',
  'womanConfirmed',
  'plateMatches',
];

/** @param {import('../../services/api/operations').Schemas['DriverApplicationView']} application */
export function useDriverApproval(application, onApproved) {
  const { id, name, submittedAt, verification, suspensionReason } = application;
  const { t } = useTranslation();
  const checks = useSelection();
  const answers = Object.fromEntries(checks.selectedKeys.map((check) => [check, true]));

  const approval = useOperationsAction({
    mutationFn: () => approveDriver(id, { ...answers, name, submittedAt, verification }),
    successMessage: t(suspensionReason ? 'review.approvedWhileSuspended' : 'review.approved', {
      name,
    }),
    onSuccess: onApproved,
    onError: showError,
  });

  return {
    checks,
    remainingCheckCount: APPROVAL_CHECKS.length - checks.selectedKeys.length,
    isApproving: approval.isPending,
    approve: () => approval.mutate(),
  };
}
