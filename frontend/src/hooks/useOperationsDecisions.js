import { useTranslation } from 'react-i18next';

import {
  decideReport,
  liftSuspension,
  rejectDriver,
  suspendAccount,
  unlockSignIn,
} from '../services/operations';
import { useOperationsAction } from './useOperationsAction';
import { useToast } from './useToast';

const SUSPENSION_REQUESTS = { suspend: suspendAccount, unsuspend: liftSuspension };

/** `mutate` takes the reason. */
export function useDriverRejection({ id, name, submittedAt }, parts, onSuccess) {
  const { t } = useTranslation();
  return useOperationsAction({
    mutationFn: (reason) => rejectDriver(id, { reason, parts, submittedAt }),
    successMessage: t('operations.rejection.done', { name }),
    onSuccess,
  });
}

/** `change` is 'suspend' or 'unsuspend'; `mutate` takes the reason. */
export function useSuspensionChange({ id, name }, change, onSuccess) {
  const { t } = useTranslation();
  return useOperationsAction({
    mutationFn: (reason) => SUSPENSION_REQUESTS[change](id, reason),
    successMessage: t(`operations.${change}.done`, { name }),
    onSuccess,
  });
}

export function useReportDecision(reportId, status) {
  const { t } = useTranslation();
  const { showError } = useToast();
  return useOperationsAction({
    mutationFn: () => decideReport(reportId, status),
    successMessage: t(`operations.reports.decided.${status}`),
    onError: showError,
  });
}

export function useSignInUnlock(phone) {
  const { t } = useTranslation();
  const { showError } = useToast();
  return useOperationsAction({
    mutationFn: () => unlockSignIn(phone),
    successMessage: t('operations.signInLock.done'),
    onError: showError,
  });
}
