import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reportNonPayment } from '../../services/api/payments';
import { confirmCash } from '../../services/api/rides';
import { dismissRide, useOpenOffer } from '../../stores/rideStore';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRupees } from '../../utils/format';
import { getPaymentStage } from '../../utils/payment/payment';
import { useRideAction } from '../ride/useRide';

/**
 * The driver's side of a completed ride's payment. A UPI confirmation stays on screen until the
 * driver closes it or an offer arrives; every other result dismisses the ride at once.
 */
export function useFareCollection(ride) {
  const { t } = useTranslation();
  const hasOffer = Boolean(useOpenOffer());
  const cashConfirmation = useRideAction(() => confirmCash(ride.id));
  const nonPayment = useRideAction(() => reportNonPayment(ride.id));
  const [isConfirmingNonPayment, setIsConfirmingNonPayment] = useState(false);
  const [isCashSheetRequested, setIsCashSheetRequested] = useState(false);
  const stage = getPaymentStage(ride);
  const { method } = ride.payment;
  const amount = ride.totalAmount;

  useEffect(() => {
    if (stage === 'unpaid') {
      showToast({ message: t('payment.collect.notPaidDone') });
      dismissRide();
    } else if (stage === 'paid' && (method === 'cash' || hasOffer)) {
      showToast({ message: t('driver.collect.done', { amount: formatRupees(amount) }) });
      dismissRide();
    }
  }, [stage, method, amount, hasOffer, t]);

  function openCashSheet() {
    cashConfirmation.reset();
    setIsCashSheetRequested(true);
  }

  function openNonPaymentSheet() {
    nonPayment.reset();
    setIsConfirmingNonPayment(true);
  }

  return {
    stage,
    confirmCash: () => cashConfirmation.mutate(),
    isConfirmingCash: cashConfirmation.isPending,
    cashError: getErrorMessage(cashConfirmation.error),
    isCashSheetOpen: isCashSheetRequested && stage !== 'paid',
    openCashSheet,
    closeCashSheet: () => setIsCashSheetRequested(false),
    isNonPaymentSheetOpen: isConfirmingNonPayment && stage !== 'paid',
    openNonPaymentSheet,
    closeNonPaymentSheet: () => setIsConfirmingNonPayment(false),
    reportNonPayment: () => nonPayment.mutate(),
    isReportingNonPayment: nonPayment.isPending,
    nonPaymentError: getErrorMessage(nonPayment.error),
    closeRide: dismissRide,
  };
}
