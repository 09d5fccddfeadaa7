import { changePaymentMethod, startRideCheckout } from '../services/payments';
import { getErrorMessage } from '../utils/errorMessage';
import { getPaymentStage, isAwaitingPayment } from '../utils/payment';
import { useCheckout } from './useCheckout';
import { usePaymentMethods } from './usePaymentMethods';
import { useRideAction } from './useRideAction';
import { useRideHistory } from './useRideHistory';

/** The passenger's recent rides whose total is still being collected, newest first. */
export function useRidesAwaitingPayment() {
  const { data } = useRideHistory('all');
  return data?.pages[0].items.filter(isAwaitingPayment) ?? [];
}

/** The passenger's side of paying for a completed ride. */
export function useRidePayment(ride) {
  const isUpiOffered = usePaymentMethods().includes('digital');
  const checkout = useCheckout(() => startRideCheckout(ride.id), ['rides']);
  const methodChange = useRideAction((method) => changePaymentMethod(ride.id, method));
  const stage = getPaymentStage(ride);
  const isCollectionOpen = isAwaitingPayment(ride);
  const error = checkout.error ?? methodChange.error;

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
    errorMessage: isCollectionOpen && error ? getErrorMessage(error) : null,
  };
}
