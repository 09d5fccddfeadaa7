import { t } from 'i18next';

import { formatDateTime } from './format';

/** @typedef {import('../services/apiTypes').components['schemas']} Schemas */

/**
 * @param {Schemas['PaymentView'] | null} payment
 * @returns {'due' | 'waiting' | 'failed'} The stage of a digital payment that is not paid.
 */
export function getCheckoutStage(payment) {
  // "Not paid" also fails a cash payment, which says nothing about a UPI checkout.
  if (payment?.method !== 'digital') {
    return 'due';
  }
  if (payment.status === 'failed') {
    return 'failed';
  }
  return payment.expiresAt ? 'waiting' : 'due';
}

/**
 * `unpaid` means that the total has become a fee.
 *
 * @param {Schemas['RideView']} ride A completed ride.
 * @returns {'paid' | 'unpaid' | 'cash' | 'due' | 'waiting' | 'failed'}
 */
export function getPaymentStage({ payment, fee }) {
  if (payment.status === 'paid' || fee?.status === 'settled') {
    return 'paid';
  }
  if (fee) {
    return 'unpaid';
  }
  return payment.method === 'cash' ? 'cash' : getCheckoutStage(payment);
}

/** "Fee carried from 8 Jan". The amount can combine cancellation fees and unpaid rides. */
export function describeCarriedFee(carriedFeeSince) {
  return t('payment.carriedFee', { date: formatDateTime(carriedFeeSince, 'd MMM') });
}
