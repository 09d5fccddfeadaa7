import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getDevice } from '../../services/device';
import { getErrorMessage } from '../../utils/errorMessage';

class CheckoutAppError extends Error {
  code = 'no_upi_app';
}

async function openCheckoutUrl(checkoutUrl) {
  try {
    await getDevice().openCheckout(checkoutUrl);
  } catch (cause) {
    throw new CheckoutAppError(`No app opened checkoutUrl=${checkoutUrl}`, { cause });
  }
}

/**
 * A mutation that starts a digital payment and opens the UPI app. Its success does not mean paid:
 * only the server reports that, through the queries under `queryKey`.
 *
 * @param {() => Promise<{checkoutUrl: string | null}>} startCheckout
 * @param {string[]} queryKey
 */
export function useCheckout(startCheckout, queryKey) {
  const queryClient = useQueryClient();
  const checkout = useMutation({
    async mutationFn() {
      const { checkoutUrl } = await startCheckout();
      if (checkoutUrl) {
        await openCheckoutUrl(checkoutUrl);
      }
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey });
    },
  });
  // Without a response no UPI app has opened, so the message must not suggest that money moved.
  const error = checkout.error && { code: checkout.error.code, details: checkout.error.details };
  return { ...checkout, errorMessage: getErrorMessage(error) };
}
