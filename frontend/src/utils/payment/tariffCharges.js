import { t } from 'i18next';

import { formatRupees, preventWrapping } from '../format';

export function formatWaitingRate({ waitingPerMin, waitingIntervalMin }) {
  const key =
    waitingIntervalMin > 1 ? 'booking.charges.intervalRate' : 'booking.charges.minuteRate';
  return preventWrapping(
    t(key, { amount: formatRupees(waitingPerMin), minutes: waitingIntervalMin }),
  );
}

/** Returns a phrase for each optional charge of a quote option or a destination quote. */
export function listTariffCharges(quote) {
  const { includedKm, nightSurcharge, nightSurchargePercent, freeWaitingMin } = quote;
  const charges = [];
  if (nightSurcharge > 0) {
    const amount = formatRupees(nightSurcharge);
    charges.push(t('booking.charges.nightSurcharge', { amount, percent: nightSurchargePercent }));
  }
  if (includedKm > 0) {
    const distance = preventWrapping(t('common.units.kilometres', { value: includedKm }));
    charges.push(t('booking.charges.includedKm', { distance }));
  }
  if (quote.waitingPerMin > 0) {
    const key = freeWaitingMin > 0 ? 'booking.charges.waitingAfter' : 'booking.charges.waiting';
    charges.push(t(key, { rate: formatWaitingRate(quote), minutes: freeWaitingMin }));
  }
  return charges;
}
