import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ReportDetailView_']>} `userId` selects those by or about her. */
export function fetchReports({ status, userId, cursor }) {
  return requestJson({ url: '/ops/reports', params: { status, userId, cursor } });
}

/** @param {'actioned' | 'dismissed'} status */
export function decideReport(reportId, status) {
  return requestJson({ method: 'put', url: `/ops/reports/${reportId}/status`, data: { status } });
}
