import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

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
