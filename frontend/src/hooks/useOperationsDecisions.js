import { useTranslation } from 'react-i18next';

import {
  completeAtLastPing,
  decideReport,
  liftSuspension,
  markRefunded,
  recordNoWomanTraveller,
  rejectDriver,
  suspendAccount,
  unlockSignIn,
  waiveFee,
} from '../services/operations';
import { cancelRide } from '../services/rides';
import { useOperationsAction } from './useOperationsAction';
import { useToast } from './useToast';

const SUSPENSION_REQUESTS = { suspend: suspendAccount, unsuspend: liftSuspension };
const RECORD_REQUESTS = {
  cancelRide,
  completeRide: completeAtLastPing,
  noWomanTraveller: recordNoWomanTraveller,
  waiveFee,
  markRefunded,
};

/** `name` is a key of RECORD_REQUESTS; `mutate` takes the id of the ride, fee or refund. */
export function useRecordAction(name, { successMessage, onSuccess }) {
  return useOperationsAction({
    mutationFn: (recordId) => RECORD_REQUESTS[name](recordId),
    successMessage,
    onSuccess,
  });
}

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
