import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { changePaymentMethod, startRideCheckout } from '../../services/api/payments';
import { rideKeys } from '../../services/api/queryKeys';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { getPaymentStage, isAwaitingPayment } from '../../utils/payment/payment';
import { buildReceiptText } from '../../utils/payment/receipt';
import { usePaymentMethods } from '../common/useConfig';
import { useRideAction, useRideHistory } from '../ride/useRide';
import { useCheckout } from './useCheckout';

/** The passenger's recent rides whose total is still being collected, newest first. */
export function useRidesAwaitingPayment() {
  const { data } = useRideHistory('all');
  return data?.pages[0].items.filter(isAwaitingPayment) ?? [];
}

/** The passenger's side of paying for a completed ride. */
export function useRidePayment(ride) {
  const isUpiOffered = usePaymentMethods().includes('digital');
  const checkout = useCheckout(() => startRideCheckout(ride.id), rideKeys.all);
  const methodChange = useRideAction((method) => changePaymentMethod(ride.id, method));
  const stage = getPaymentStage(ride);
  const isCollectionOpen = isAwaitingPayment(ride);
  // After a lost response, the reloaded ride shows that the change was applied.
  const methodError = ride.paymentMethod === methodChange.variables ? null : methodChange.error;

  function openCheckout() {
    methodChange.reset();
    checkout.mutate();
  }

  function switchMethod(method) {
    checkout.reset();
    methodChange.mutate(method);
  }

  return {
    stage,
    isUpiDue: isCollectionOpen && stage !== 'cash',
    canSwitchToUpi: stage === 'cash' && isUpiOffered,
    openCheckout,
    isOpeningCheckout: checkout.isPending,
    switchMethod,
    isSwitchingMethod: methodChange.isPending,
    errorMessage: isCollectionOpen ? (checkout.errorMessage ?? getErrorMessage(methodError)) : null,
  };
}

/** Returns a function that opens the share sheet with a completed ride's receipt. */
export function useReceiptSharing() {
  const { t } = useTranslation();
  return async (ride) => {
    const title = t('history.receipt.title');
    const message = buildReceiptText(ride);
    try {
      // An email's subject comes from `title` on Android and from `subject` on iOS.
      await Share.share({ title, message }, { subject: title });
    } catch {
      showToast({ message: t('history.receipt.shareFailed'), tone: 'error' });
    }
  };
}
