import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PeriodEarningsView']>} */
export function fetchWeekEarnings(weeksAgo) {
  return requestJson({ url: '/driver/earnings', params: { weeksAgo } });
}

/** @returns {Promise<Schemas['Page_EarningView_']>} `day` is an ISO date without a time. */
export function fetchEarningEntries({ day, cursor }) {
  return requestJson({ url: '/driver/earnings/entries', params: { day, cursor } });
}

/** @returns {Promise<Schemas['PeriodEarningsView']>} */
export function fetchMonthEarnings(monthsAgo) {
  return requestJson({ url: '/driver/earnings/month', params: { monthsAgo } });
}

/** @returns {Promise<Schemas['BalanceView']>} */
export function fetchOwnBalance() {
  return requestJson({ url: '/driver/balance' });
}

/** @returns {Promise<Schemas['Page_StatementLineView_']>} */
export function fetchOwnStatement(cursor) {
  return requestJson({ url: '/driver/statement', params: { cursor } });
}

/** @returns {Promise<Schemas['Page_BalanceView_']>} */
export function fetchBalances(cursor) {
  return requestJson({ url: '/ops/balances', params: { cursor } });
}

/** @returns {Promise<Schemas['BalanceView']>} */
export function fetchDriverBalance(driverId) {
  return requestJson({ url: `/ops/drivers/${driverId}/balance` });
}

/** @returns {Promise<Schemas['Page_StatementLineView_']>} */
export function fetchDriverStatement(driverId, cursor) {
  return requestJson({ url: `/ops/drivers/${driverId}/statement`, params: { cursor } });
}

/** @param {Schemas['SettlementRequest']} data */
export function recordSettlement(driverId, data) {
  return requestJson({ method: 'POST', url: `/ops/drivers/${driverId}/settlements`, data });
}

/** @param {Schemas['FareReductionRequest']} data */
export function reduceFare(rideId, data) {
  return requestJson({ method: 'POST', url: `/ops/rides/${rideId}/fare-reduction`, data });
}
