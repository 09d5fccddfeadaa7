import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CheckoutView']>} The same checkout while one is pending. */
export function startRideCheckout(rideId) {
  return requestJson({ method: 'post', url: '/payments', data: { rideId } });
}

/** @returns {Promise<Schemas['RideView']>} */
export function changePaymentMethod(rideId, paymentMethod) {
  const data = { paymentMethod };
  return requestJson({ method: 'put', url: `/rides/${rideId}/payment-method`, data });
}

/** @returns {Promise<Schemas['RideView']>} */
export function reportNonPayment(rideId) {
  return requestJson({ method: 'post', url: `/rides/${rideId}/non-payment` });
}

/** @returns {Promise<{items: Schemas['FeeDetailView'][], nextCursor: string | null}>} */
export function fetchFees({ cursor }) {
  return requestJson({ url: '/fees', params: { cursor } });
}

/** @returns {Promise<Schemas['CheckoutView']>} The same checkout while one is pending. */
export function startFeeCheckout(feeId) {
  return requestJson({ method: 'post', url: `/fees/${feeId}/payment` });
}

/** @returns {Promise<Schemas['FeeView']>} */
export function disputeFee(feeId, text) {
  return requestJson({ method: 'post', url: `/fees/${feeId}/dispute`, data: { text } });
}
