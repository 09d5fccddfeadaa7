import { convertIndicDigits } from './digits';

const AMOUNT = /^\d+(\.\d{1,2})?$/;

/** " ₹१२.5" → 12.5. Returns null unless `text` is an amount with at most two decimal places. */
export function parseAmount(text) {
  // A comma is not dropped: on some keypads it is the decimal separator, so "12,5" is not 125.
  const amountText = convertIndicDigits(text).replace('₹', '').trim().replace(',', '.');
  return AMOUNT.test(amountText) ? Number(amountText) : null;
}
