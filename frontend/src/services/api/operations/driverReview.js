import { requestJson } from '../apiClient';

/** @typedef {import('../apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_DriverApplicationView_']>} Oldest first. */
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

/** Returns a page of undecided check-ins, online drivers first. */
export function fetchCheckIns(cursor) {
  return requestJson({ url: '/ops/check-ins', params: { cursor } });
}

export function decideCheckIn(checkInId, matches) {
  const url = `/ops/check-ins/${checkInId}/decision`;
  return requestJson({ method: 'post', url, data: { matches } });
}

/** Returns a page of documents: pending renewals first, then the earliest `validUntil`. */
export function fetchExpiringDocuments(cursor) {
  return requestJson({ url: '/ops/expiring-documents', params: { cursor } });
}

export function approveRenewal(renewalId, validUntil) {
  const url = `/ops/renewals/${renewalId}/approval`;
  return requestJson({ method: 'post', url, data: { validUntil } });
}

export function rejectRenewal(renewalId, reason) {
  const url = `/ops/renewals/${renewalId}/rejection`;
  return requestJson({ method: 'post', url, data: { reason } });
}
