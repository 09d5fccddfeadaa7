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
  // Finer than the trip summary, so that quantity × rate can be checked against each amount.
  const quantities = {
    kilometres: Number((ride.drivenDistanceM / 1000).toFixed(2)),
    minutes: Number((ride.drivenDurationS / 60).toFixed(1)),
  };
  const rows = ride.fareLines.map(({ kind, amount, rate }) => ({
    kind,
    label: t(`ride.fare.${kind}`, { ...quantities, rate: rate !== null && formatRupees(rate) }),
    amount,
  }));
  if (ride.carriedFee > 0) {
    const label = describeCarriedFee(ride.carriedFeeSince);
    rows.push({ kind: 'carried_fee', label, amount: ride.carriedFee });
  }
  return rows;
}
