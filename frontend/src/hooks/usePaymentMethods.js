import { useConfig } from './useConfig';

/** Cash needs no service, so it is offered even before the server's settings have loaded. */
export function usePaymentMethods() {
  return useConfig()?.paymentMethods ?? ['cash'];
}
