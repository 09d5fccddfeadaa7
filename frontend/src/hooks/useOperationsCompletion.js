import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchCompletionQuote } from '../services/operations';
import { parseAmount } from '../utils/amount';
import { getErrorMessage } from '../utils/errorMessage';
import { formatRupees } from '../utils/format';
import { useRecordAction } from './useOperationsDecisions';

/** The key has no event topic, so that the amount does not change while the operator reads it. */
export function useCompletionQuote(rideId) {
  return useQuery({
    queryKey: ['completionQuote', rideId],
    queryFn: () => fetchCompletionQuote(rideId),
    gcTime: 0,
  });
}

/** Always sends the displayed fare, so a trip that is still moving is billed no more than that. */
export function useCompletionForm({ rideId, quote, refetchQuote, onCompleted }) {
  const { t } = useTranslation();
  const [editedText, setEditedText] = useState(null);
  const completion = useRecordAction('completeRide', rideId, {
    successMessage: t('operations.actions.completeRide.done'),
    onSuccess: onCompleted,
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
    sendError: completion.error && getErrorMessage(completion.error),
  };
}
