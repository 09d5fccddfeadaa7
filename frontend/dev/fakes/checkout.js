import { create } from 'zustand';

import { requestJson } from '../../src/services/api/apiClient';

export const useCheckoutStore = create(() => ({ checkoutPath: null }));

/** `checkoutUrl` names the server's network address, so only its path is used. */
export async function openFakeCheckout(checkoutUrl) {
  useCheckoutStore.setState({ checkoutPath: new URL(checkoutUrl).pathname });
}

/** Without a result, the payment stays pending. */
export function closeFakeCheckout() {
  useCheckoutStore.setState({ checkoutPath: null });
}

/** @param {'succeed' | 'fail'} result */
export function submitFakeCheckout(result) {
  const { checkoutPath } = useCheckoutStore.getState();
  closeFakeCheckout();
  return requestJson({ method: 'post', url: `${checkoutPath}/${result}` });
}
