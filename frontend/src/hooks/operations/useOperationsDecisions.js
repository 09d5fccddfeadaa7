import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import {
  completeRide,
  fetchCompletionQuote,
  unsuspendAccount,
  markRefunded,
  recordFeePayment,
  recordNoWomanTraveller,
  suspendAccount,
  unlockSignIn,
  upholdFee,
  waiveFee,
} from '../../services/api/operations/index';
import { queryClient } from '../../services/api/queryClient';
import { quoteKeys, rideKeys } from '../../services/api/queryKeys';
import { cancelRide } from '../../services/api/rides';
import { showError } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRupees } from '../../utils/format';
import { parseAmount } from '../../utils/payment/amount';
import { showActionError, useOperationsAction } from './useOperationsAction';

const SUSPENSION_REQUESTS = {
  suspend: suspendAccount,
  uphold: suspendAccount,
  unsuspend: unsuspendAccount,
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
const CONFLICT_MESSAGES = {
  completeRide: ({ finalFare }, fare) =>
    finalFare !== fare &&
    t('operations.actions.completeRide.conflict', { amount: formatRupees(finalFare) }),
  upholdFee: ({ status }) => status === 'waived' && t('operations.actions.upholdFee.conflict'),
  // The reference of an erased passenger's refund is not stored.
  markRefunded: ({ bankReference }, reference) =>
    bankReference &&
    bankReference !== reference &&
    t('operations.actions.markRefunded.conflict', { reference: bankReference }),
};

/**
 * `name` is a key of RECORD_REQUESTS and `recordId` the id of a ride, fee or refund. `mutate` takes
 * the request's second argument, if it has one. `onClose` is called once a retry has no purpose.
 */
export function useRecordAction(name, recordId, { successMessage, onClose }) {
  return useOperationsAction({
    mutationFn: (input) => RECORD_REQUESTS[name](recordId, input),
    successMessage,
    getConflictMessage: CONFLICT_MESSAGES[name],
    onSuccess: () => {
      // Ride detail and a dispute's ticket show the same records.
      queryClient.invalidateQueries({ queryKey: rideKeys.all });
      onClose();
    },
    onError: (error) => {
      // A toast, because the refetch removes the record's card together with its sheet.
      if (error.code === 'wrong_state') {
        showActionError(error);
        onClose();
      }
    },
  });
}

/** `change` is a key of SUSPENSION_REQUESTS; `mutate` takes the reason. */
export function useSuspensionChange({ id, name, status }, change, onSuccess) {
  return useOperationsAction({
    mutationFn: (reason) => SUSPENSION_REQUESTS[change](id, reason),
    successMessage: t(`operations.${change}.done`, { name, context: status }),
    onSuccess,
  });
}

export function useSignInUnlock(phone) {
  return useOperationsAction({
    mutationFn: () => unlockSignIn(phone),
    successMessage: t('operations.signInLock.done'),
    onError: showError,
  });
}

export function useCompletionQuote(rideId) {
  return useQuery({
    queryKey: quoteKeys.completion(rideId),
    queryFn: () => fetchCompletionQuote(rideId),
    gcTime: 0,
  });
}

/** Always sends the displayed fare, so a trip that is still moving is billed no more than that. */
export function useCompletionForm({ rideId, quote, refetchQuote, onCompleted }) {
  const [editedText, setEditedText] = useState(null);
  const completion = useRecordAction('completeRide', rideId, {
    successMessage: t('operations.actions.completeRide.done'),
    onClose: onCompleted,
  });
  const fareText = editedText ?? String(quote.fare);
  const fare = parseAmount(fareText);
  const isValid = Number.isInteger(fare) && fare > 0 && fare <= quote.fare;

  return {
    fare,
    fareText,
    setFareText: setEditedText,
    fareError: isValid
      ? null
      : t('operations.actions.completeRide.invalidFare', { amount: formatRupees(quote.fare) }),
    // A late position can lower the computed fare below the displayed one.
    submitForm: () => completion.mutate(fare, { onError: () => refetchQuote() }),
    isSending: completion.isPending,
    sendError: getErrorMessage(completion.error),
  };
}
