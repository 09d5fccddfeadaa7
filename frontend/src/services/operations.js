import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WorkloadView']>} */
export function fetchWorkload() {
  return requestJson({ url: '/ops/workload' });
}

/** @returns {Promise<Schemas['Page_DriverApplicationView_']>} The longest-waiting comes first. */
export function fetchApplications({ verification, cursor }) {
  return requestJson({ url: '/ops/drivers', params: { verification, cursor } });
}

/** @returns {Promise<Schemas['DriverApplicationView']>} */
export function fetchApplication(driverId) {
  return requestJson({ url: `/ops/drivers/${driverId}` });
}

/** @param {Schemas['ApprovalRequest']} approval */
export function approveDriver(driverId, approval) {
  return requestJson({ method: 'post', url: `/ops/drivers/${driverId}/approval`, data: approval });
}

/** @param {Schemas['RejectionRequest']} data */
export function rejectDriver(driverId, data) {
  return requestJson({ method: 'post', url: `/ops/drivers/${driverId}/rejection`, data });
}

/** @returns {Promise<Schemas['Page_ReportDetailView_']>} `userId` selects those by or about her. */
export function fetchReports({ status, userId, cursor }) {
  return requestJson({ url: '/ops/reports', params: { status, userId, cursor } });
}

/** @param {'actioned' | 'dismissed'} status */
export function decideReport(reportId, status) {
  return requestJson({ method: 'put', url: `/ops/reports/${reportId}/status`, data: { status } });
}

/** @returns {Promise<Schemas['Page_AccountSummaryView_']>} */
export function searchAccounts({ query, cursor }) {
  return requestJson({ url: '/ops/users', params: { q: query, cursor } });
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

export function liftSuspension(userId, reason) {
  return requestJson({
    method: 'delete',
    url: `/ops/users/${userId}/suspension`,
    data: { reason },
  });
}

export function unlockSignIn(phone) {
  return requestJson({ method: 'post', url: '/ops/sign-in-unlocks', data: { phone } });
}

/** @returns {Promise<Schemas['FareRuleView'][]>} */
export function fetchFareRules() {
  return requestJson({ url: '/ops/fare-rules' });
}

/** @param {Schemas['FareRuleRequest']} amounts */
export function updateFareRule(rideType, amounts) {
  return requestJson({ method: 'put', url: `/ops/fare-rules/${rideType}`, data: amounts });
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

/** @returns {Promise<Schemas['WeekEarningsView']>} */
export function fetchDriverWeekEarnings(driverId, weeksAgo) {
  return requestJson({ url: `/ops/drivers/${driverId}/earnings`, params: { weeksAgo } });
}
