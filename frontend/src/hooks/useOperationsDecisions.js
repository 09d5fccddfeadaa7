import { useTranslation } from 'react-i18next';

import {
  completeRide,
  decideReport,
  liftSuspension,
  markRefunded,
  recordFeePayment,
  recordNoWomanTraveller,
  rejectDriver,
  suspendAccount,
  unlockSignIn,
  upholdFee,
  waiveFee,
} from '../services/operations';
import { queryClient } from '../services/queryClient';
import { cancelRide } from '../services/rides';
import { useOperationsAction } from './useOperationsAction';
import { useToast } from './useToast';

const SUSPENSION_REQUESTS = { suspend: suspendAccount, unsuspend: liftSuspension };
const RECORD_REQUESTS = {
  cancelRide,
  completeRide,
  noWomanTraveller: recordNoWomanTraveller,
  waiveFee,
  upholdFee,
  recordFeePayment,
  markRefunded,
};

/**
 * `name` is a key of RECORD_REQUESTS and `recordId` the id of a ride, fee or refund. `mutate` takes
 * the request's second argument, if it has one.
 */
export function useRecordAction(name, recordId, { successMessage, onSuccess }) {
  return useOperationsAction({
    mutationFn: (input) => RECORD_REQUESTS[name](recordId, input),
    successMessage,
    onSuccess: () => {
      // Ride detail and a dispute's ticket show the same records.
      queryClient.invalidateQueries({ queryKey: ['rides'] });
      onSuccess();
    },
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
