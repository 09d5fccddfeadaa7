import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WeekEarningsView']>} */
export function fetchWeekEarnings(weeksAgo) {
  return requestJson({ url: '/driver/earnings', params: { weeksAgo } });
}

/** @returns {Promise<Schemas['Page_EarningView_']>} `day` is an ISO date without a time. */
export function fetchEarningEntries({ day, cursor }) {
  return requestJson({ url: '/driver/earnings/entries', params: { day, cursor } });
}
