import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  fetchBalances,
  fetchDriverBalance,
  fetchDriverStatement,
  recordSettlement,
  reduceFare,
} from '../../services/api/earnings';
import { queryClient } from '../../services/api/queryClient';
import { operationsKeys, rideKeys } from '../../services/api/queryKeys';
import { releaseRequestId, reserveRequestId } from '../../stores/messageDraftStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRupees } from '../../utils/format';
import { parseAmount } from '../../utils/payment/amount';
import { useFormValidation } from '../common/useFormValidation';
import { usePagedQuery } from '../common/usePagedQuery';
import { useSingleSelection } from '../common/useSelection';
import { useMessageForm } from '../support/useMessageForm';
import { useOperationsAction } from './useOperationsAction';

export const MAX_REDUCTION_REASON_LENGTH = 500;

export function useBalances() {
  return usePagedQuery(operationsKeys.balances, fetchBalances);
}

export function useDriverBalance(driverId) {
  return useQuery({
    queryKey: operationsKeys.balance(driverId),
    queryFn: () => fetchDriverBalance(driverId),
  });
}

export function useDriverStatement(driverId) {
  return usePagedQuery(operationsKeys.statement(driverId), (cursor) =>
    fetchDriverStatement(driverId, cursor),
  );
}

/** The amount is entered without a sign, and is sent with the sign that `payee` implies. */
export function useSettlementForm({ driverId, statement: { balance, newestLineId }, onRecorded }) {
  const { t } = useTranslation();
  const [payee, selectPayee] = useSingleSelection(balance < 0 ? 'operator' : 'driver');
  const [amountText, setAmountText] = useState(balance === 0 ? '' : String(Math.abs(balance)));
  const [referenceText, setReferenceText] = useState('');
  const amount = parseAmount(amountText);
  const signedAmount = payee === 'driver' ? amount : -amount;
  const reference = referenceText.trim();
  const validation = useFormValidation({
    amount: !amount && t('balances.settlement.invalidAmount'),
    reference: reference === '' && t('balances.settlement.missingReference'),
  });

  async function sendSettlement(settlement) {
    // Every attempt against the same statement has one requestId, also after the sheet is reopened.
    const draftKey = `settlement:${driverId}:${balance}:${newestLineId}`;
    const requestId = reserveRequestId(draftKey);
    await recordSettlement(driverId, { ...settlement, requestId });
    releaseRequestId(draftKey);
  }

  const action = useOperationsAction({
    mutationFn: sendSettlement,
    successMessage: t('balances.settlement.done'),
    onSuccess: onRecorded,
  });

  // Editing the amount or the payee withdraws the confirmation of an overpayment.
  const error = action.variables?.amount === signedAmount ? action.error : null;
  const isOverpayment = error?.code === 'wrong_state';

  function getSendError() {
    if (isOverpayment) {
      return t('balances.settlement.overpayment', { amount: formatRupees(error.details.balance) });
    }
    // Without `fields`, the server has stored this requestId with another amount.
    const isAlreadyRecorded = error?.code === 'invalid_input' && !error.details.fields;
    return isAlreadyRecorded ? t('balances.settlement.alreadyRecorded') : getErrorMessage(error);
  }

  function submitForm() {
    if (validation.validateForm()) {
      action.mutate({ amount: signedAmount, reference, allowsOverpayment: isOverpayment });
    }
  }

  return {
    payee,
    selectPayee,
    amountText,
    setAmountText,
    referenceText,
    setReferenceText,
    getFieldError: validation.getFieldError,
    isOverpayment,
    sendError: getSendError(),
    isSending: action.isPending,
    submitForm,
  };
}

/** `text` is the reason. `reduction` is null until the entered fare is valid. */
export function useFareReductionForm(ride, onReduced) {
  const { t } = useTranslation();
  const [fareText, setFareText] = useState('');
  const fare = parseAmount(fareText);

  const refetchRide = () => {
    queryClient.invalidateQueries({ queryKey: rideKeys.detail(ride.id) });
  };
  const action = useOperationsAction({
    mutationFn: ({ reason }) => reduceFare(ride.id, { fare, reason }),
    successMessage: t('balances.reduction.done'),
    onError: refetchRide,
    onSuccess() {
      refetchRide();
      setFareText('');
      onReduced();
    },
  });
  // After a lost response `ride` may already have the lowered fare, which must not block the retry.
  const currentFare =
    action.isPending || action.error?.isOutcomeUnknown
      ? action.variables.currentFare
      : ride.finalFare;
  const isValid = Number.isInteger(fare) && fare >= 1 && fare < currentFare;
  const invalidFareMessage = t('balances.reduction.invalidFare', {
    amount: formatRupees(currentFare),
  });
  const reasonForm = useMessageForm({
    draftKey: `fareReduction:${ride.id}`,
    sendMessage: ({ text }) => action.mutateAsync({ reason: text.trim(), currentFare }),
  });

  return {
    ...reasonForm,
    currentFare,
    fareText,
    setFareText,
    fareError: fareText === '' || isValid ? null : invalidFareMessage,
    reduction: isValid ? currentFare - fare : null,
  };
}
