import { convertIndicDigits } from '../digits';

const CURRENCY_MARKS = /₹|^(rs\.?|inr)|\/-$/gi;
const GROUPED_AMOUNT = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d{1,2})?$/;
const AMOUNT = /^\d+(\.\d{1,2})?$/;

/** " ₹१२.5" → 12.5. Returns null unless `text` is an amount with at most two decimal places. */
export function parseAmount(text) {
  const numberText = convertIndicDigits(text).trim().replace(CURRENCY_MARKS, '').trim();
  // On some keypads a comma is the decimal separator, so "12,5" is not 125.
  const amountText = GROUPED_AMOUNT.test(numberText)
    ? numberText.replaceAll(',', '')
    : numberText.replace(',', '.');
  return AMOUNT.test(amountText) ? Number(amountText) : null;
}
