import { t } from 'i18next';

import { formatDateTime } from '../format';

/** @typedef {import('../../services/api/apiTypes').components['schemas']} Schemas */

/**
 * @param {Schemas['PaymentView'] | null} payment
 * @returns {'due' | 'waiting' | 'failed'} The stage of a digital payment that is not paid.
 */
export function getCheckoutStage(payment) {
  // "Not paid" also fails a cash payment, which does not imply a failed UPI checkout.
  if (payment?.method !== 'digital' || payment.status === 'refunded') {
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
export function getPaymentStage({ payment, fee, collectionDueAt }) {
  if (payment.status === 'paid' || fee?.status === 'settled') {
    return 'paid';
  }
  if (fee) {
    return 'unpaid';
  }
  if (payment.status === 'refunded' && !collectionDueAt) {
    return 'paid';
  }
  return payment.method === 'cash' ? 'cash' : getCheckoutStage(payment);
}

/** Whether `ride` is completed and its total is neither paid nor a fee. */
export function isAwaitingPayment(ride) {
  return ride.status === 'completed' && !['paid', 'unpaid'].includes(getPaymentStage(ride));
}

/**
 * The texts of a ride's refunds. A ride that an earlier release cached has no `refunds`.
 *
 * @param {Schemas['RideView']} ride
 * @returns {{id: string, label: string, amount: number, details: string[]}[]}
 */
export function listRefundRows({ refunds = [] }) {
  return refunds.map(({ id, reason, amount, refundedAt, bankReference }) => ({
    id,
    amount,
    label: refundedAt
      ? t('payment.refund.sent', { date: formatDateTime(refundedAt, 'd MMM') })
      : t('payment.refund.due'),
    details: [
      t(`payment.refund.reason.${reason}`),
      bankReference && t('payment.refund.bankReference', { reference: bankReference }),
    ].filter(Boolean),
  }));
}

/** "Fee carried from 8 Jan". The amount can combine cancellation fees and unpaid rides. */
export function describeCarriedFee(carriedFeeSince) {
  return t('payment.carriedFee', { date: formatDateTime(carriedFeeSince, 'd MMM') });
}
