import { t } from 'i18next';

import { formatDateTime, formatRouteSummary, formatRupees, formatTime } from '../format';
import { listFareRows, listTaxRows } from './fareRows';
import { getPaymentStage, listRefundRows } from './payment';

const REFERENCE_LENGTH = 8;

/**
 * Returns a completed ride's receipt as plain text. It can reach anybody, so it names neither the
 * passenger nor the driver, and gives areas instead of addresses.
 *
 * @param {import('../../services/api/rides').Ride} ride
 */
export function buildReceiptText(ride) {
  const { id, statusTimes, pickup, drop, rideType, drivenDistanceM, drivenDurationS } = ride;
  const heading = [
    t('history.receipt.title'),
    `${formatDateTime(statusTimes.completed, 'd MMM yyyy')}, ${formatTime(statusTimes.completed)}`,
    t('history.receipt.reference', { reference: id.slice(0, REFERENCE_LENGTH).toUpperCase() }),
  ];
  const trip = [
    t('history.receipt.route', { pickup: pickup.area, drop: drop.area }),
    `${t(`common.rideType.${rideType}`)} · ${formatRouteSummary(drivenDistanceM, drivenDurationS)}`,
  ];
  if (ride.isDistanceEstimated) {
    trip.push(t('history.receipt.estimatedDistance'));
  }
  const fare = listFareRows(ride).map(formatRow);
  const total = [
    formatRow({ label: t('ride.fare.total'), amount: ride.totalAmount }),
    describePayment(ride),
  ];
  const tax = listTaxRows(ride).map(({ label, value }) => `${label}: ${value}`);
  const refunds = listRefundRows(ride).map((row) => [formatRow(row), ...row.details]);
  return [heading, trip, fare, total, tax, ...refunds]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function formatRow({ label, amount }) {
  return `${label}: ${formatRupees(amount)}`;
}

function describePayment(ride) {
  if (ride.fee?.status === 'waived') {
    return t('payment.fee.status.waived');
  }
  if (getPaymentStage(ride) !== 'paid') {
    return t('history.receipt.notPaid');
  }
  if (ride.fee) {
    return t('history.receipt.paidLater');
  }
  return ride.payment.status === 'refunded'
    ? t('ride.payment.status.refunded')
    : t(`ride.payment.paidWith.${ride.payment.method}`);
}
