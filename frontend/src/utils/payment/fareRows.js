import { t } from 'i18next';

import { formatRupees } from '../format';
import { describeCarriedFee } from './payment';

/**
 * The rows of a completed ride's receipt. Their amounts add up to `ride.totalAmount`.
 *
 * @param {import('../../services/api/apiTypes').components['schemas']['RideView']} ride
 * @returns {{kind: string, label: string, amount: number}[]}
 */
export function listFareRows(ride) {
  const rows = ride.fareLines.map((line) => ({
    kind: line.kind,
    label: describeFareLine(line, ride),
    amount: line.amount,
  }));
  if (ride.carriedFee > 0) {
    const label = describeCarriedFee(ride.carriedFeeSince);
    rows.push({ kind: 'carried_fee', label, amount: ride.carriedFee });
  }
  return rows;
}

/** `quantity`, where a line has one, excludes the included kilometres or the free minutes. */
function describeFareLine({ kind, rate, quantity }, { drivenDistanceM, drivenDurationS }) {
  const hasIncludedKm = kind === 'distance' && quantity !== undefined;
  // Finer than the trip summary, so that quantity × rate can be checked against each amount.
  return t(`ride.fare.${kind}`, {
    context: hasIncludedKm ? 'extra' : undefined,
    kilometres: Number((quantity ?? drivenDistanceM / 1000).toFixed(3)),
    minutes: Number((quantity ?? drivenDurationS / 60).toFixed(2)),
    rate: rate !== null && formatRupees(rate),
    percent: rate,
  });
}

/**
 * The included tax, the operator and the receipt number. Empty when `ride.receipt` is null, or is
 * absent from a ride that an older app version cached.
 *
 * @returns {{label: string, value: string}[]}
 */
export function listTaxRows({ receipt }) {
  if (!receipt) {
    return [];
  }
  return [
    {
      label: t('ride.receipt.tax', { percent: receipt.taxRatePercent }),
      value: formatRupees(receipt.taxAmount),
    },
    { label: t('ride.receipt.operator'), value: receipt.operatorName },
    { label: t('ride.receipt.taxNumber'), value: receipt.taxNumber },
    { label: t('ride.receipt.number'), value: String(receipt.number) },
  ];
}
