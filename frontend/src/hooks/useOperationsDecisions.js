import { useTranslation } from 'react-i18next';

import {
  completeRide,
  liftSuspension,
  markRefunded,
  recordFeePayment,
  recordNoWomanTraveller,
  suspendAccount,
  unlockSignIn,
  upholdFee,
  waiveFee,
} from '../services/operations';
import { queryClient } from '../services/queryClient';
import { cancelRide } from '../services/rides';
import { useOperationsAction } from './useOperationsAction';
import { useToast } from './useToast';

const SUSPENSION_REQUESTS = {
  suspend: suspendAccount,
  uphold: suspendAccount,
  unsuspend: liftSuspension,
};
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

/** `change` is a key of SUSPENSION_REQUESTS; `mutate` takes the reason. */
export function useSuspensionChange({ id, name, status }, change, onSuccess) {
  const { t } = useTranslation();
  return useOperationsAction({
    mutationFn: (reason) => SUSPENSION_REQUESTS[change](id, reason),
    successMessage: t(`operations.${change}.done`, { name, context: status }),
    onSuccess,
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
