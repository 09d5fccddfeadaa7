import { requestJson } from '../apiClient';

/** @typedef {import('../apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WorkloadView']>} */
export function fetchWorkload() {
  return requestJson({ url: '/ops/workload' });
}

/** @returns {Promise<Schemas['Page_AccountSummaryView_']>} */
export function searchAccounts({ query, filter, cursor }) {
  return requestJson({ url: '/ops/users', params: { q: query, filter, cursor } });
}

/** @returns {Promise<Schemas['AccountView']>} */
export function fetchAccount(userId) {
  return requestJson({ url: `/ops/users/${userId}` });
}

/** @returns {Promise<Schemas['Page_RideView_']>} */
export function fetchAccountRides({ userId, cancelCause, cursor }) {
  return requestJson({ url: `/ops/users/${userId}/rides`, params: { cancelCause, cursor } });
}

export function suspendAccount(userId, reason) {
  return requestJson({ method: 'post', url: `/ops/users/${userId}/suspension`, data: { reason } });
}

export function unsuspendAccount(userId, reason) {
  return requestJson({
    method: 'delete',
    url: `/ops/users/${userId}/suspension`,
    data: { reason },
  });
}

export function unlockSignIn(phone) {
  return requestJson({ method: 'post', url: '/ops/sign-in-unlocks', data: { phone } });
}

/** @returns {Promise<Schemas['Page_RideView_']>} The oldest comes first. */
export function fetchActiveRides(cursor) {
  return requestJson({ url: '/ops/rides', params: { cursor } });
}

export function recordNoWomanTraveller(rideId) {
  return requestJson({ method: 'post', url: `/ops/rides/${rideId}/no-woman-traveller` });
}

/** @returns {Promise<Schemas['CompletionQuoteView']>} */
export function fetchCompletionQuote(rideId) {
  return requestJson({ url: `/ops/rides/${rideId}/completion-quote` });
}

/** The server rejects a `fare` above the one that it computes. */
export function completeRide(rideId, fare) {
  return requestJson({ method: 'post', url: `/ops/rides/${rideId}/completion`, data: { fare } });
}

/** @returns {Promise<Schemas['Page_FeeDetailView_']>} */
export function fetchAccountFees({ userId, cursor }) {
  return requestJson({ url: `/ops/users/${userId}/fees`, params: { cursor } });
}

export function waiveFee(feeId) {
  return requestJson({ method: 'post', url: `/ops/fees/${feeId}/waiver` });
}

export function upholdFee(feeId) {
  return requestJson({ method: 'post', url: `/ops/fees/${feeId}/upholding` });
}

export function recordFeePayment(feeId, reference) {
  return requestJson({ method: 'post', url: `/ops/fees/${feeId}/payment`, data: { reference } });
}

/** @returns {Promise<Schemas['Page_RefundView_']>} `status` is 'due' or 'refunded'. */
export function fetchRefunds({ status, cursor }) {
  return requestJson({ url: '/ops/refunds', params: { status, cursor } });
}

export function markRefunded(refundId, bankReference) {
  return requestJson({
    method: 'post',
    url: `/ops/refunds/${refundId}/completion`,
    data: { bankReference },
  });
}

/** @returns {Promise<Schemas['PeriodEarningsView']>} */
export function fetchDriverWeekEarnings(driverId, weeksAgo) {
  return requestJson({ url: `/ops/drivers/${driverId}/earnings`, params: { weeksAgo } });
}
