import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { disputeFee, fetchFees, startFeeCheckout } from '../../services/api/payments';
import { feeKeys, quoteKeys, rideKeys, ticketKeys } from '../../services/api/queryKeys';
import { showToast } from '../../stores/toastStore';
import { getCheckoutStage } from '../../utils/payment/payment';
import { usePaymentMethods } from '../common/useConfig';
import { usePagedQuery } from '../common/usePagedQuery';
import { useMessageForm } from '../support/useMessageForm';
import { useCheckout } from './useCheckout';

export function useFees() {
  const queryClient = useQueryClient();

  // The screens below this one may show a fee that has since been paid or waived.
  useEffect(
    () => () => {
      queryClient.invalidateQueries({ queryKey: quoteKeys.allBookings });
      queryClient.invalidateQueries({ queryKey: rideKeys.all });
    },
    [queryClient],
  );

  return usePagedQuery(feeKeys.list, (cursor) => fetchFees({ cursor }));
}

export function useFeePayment(fee) {
  const isUpiOffered = usePaymentMethods().includes('digital');
  const checkout = useCheckout(() => startFeeCheckout(fee.id), feeKeys.all);

  return {
    isPayable: isUpiOffered && fee.status === 'open' && !fee.reservedByRideId,
    stage: getCheckoutStage(fee.payment),
    openCheckout: () => checkout.mutate(),
    isOpeningCheckout: checkout.isPending,
    errorMessage: checkout.errorMessage,
  };
}

export function useDisputeForm(fee, onDisputed) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useMessageForm({
    draftKey: `dispute:${fee.id}`,
    sendMessage: ({ text }) => disputeFee(fee.id, text),
    onSent({ status }) {
      queryClient.invalidateQueries({ queryKey: feeKeys.all });
      queryClient.invalidateQueries({ queryKey: ticketKeys.all });
      showToast({
        message: t(status === 'waived' ? 'payment.dispute.waived' : 'payment.dispute.sent'),
      });
      onDisputed();
    },
  });
}
