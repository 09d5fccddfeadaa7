import { useTranslation } from 'react-i18next';

import { approveDriver } from '../services/driverReview';
import { useOperationsAction } from './useOperationsAction';
import { useSelection } from './useSelection';
import { useToast } from './useToast';

export const APPROVAL_CHECKS = [
  'documentsReadable',
  'selfieMatches',
  'womanConfirmed',
  'plateMatches',
];

/** @param {import('../services/operations').Schemas['DriverApplicationView']} application */
export function useDriverApproval(application, onApproved) {
  const { id, name, submittedAt, verification, suspensionReason } = application;
  const { t } = useTranslation();
  const { showError } = useToast();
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
