import { requestJson } from '../apiClient';

/** @typedef {import('../apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ReportDetailView_']>} `userId` selects those by or about that user. */
export function fetchReports({ status, userId, cursor }) {
  return requestJson({ url: '/ops/reports', params: { status, userId, cursor } });
}

/** @param {Schemas['ReportDecisionRequest']} decision */
export function decideReport(reportId, decision) {
  return requestJson({ method: 'put', url: `/ops/reports/${reportId}/status`, data: decision });
}
