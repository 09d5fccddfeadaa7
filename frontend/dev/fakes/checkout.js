import { create } from 'zustand';

import { requestJson } from '../../src/services/apiClient';

export const useCheckoutStore = create(() => ({ isOpen: false }));

/** @param {'succeed' | 'fail' | 'stall'} outcome */
function setPaymentOutcome(outcome) {
  return requestJson({ method: 'put', url: '/dev/payment-outcome', data: { outcome } });
}

/** Stalls the dev server's fake bank, so that the payment waits for a choice in the sheet. */
export async function openFakeCheckout() {
  await setPaymentOutcome('stall');
  useCheckoutStore.setState({ isOpen: true });
}

export function closeFakeCheckout(outcome) {
  useCheckoutStore.setState({ isOpen: false });
  return setPaymentOutcome(outcome);
}
