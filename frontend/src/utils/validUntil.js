import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import { convertIndicDigits } from './digits';
import { formatDateTime } from './format';

const SEPARATED_DATE = /^(\d{1,2})[\s/.-]+(\d{1,2})[\s/.-]+(\d{4}|\d{2})$/;
const COMPACT_DATE = /^(\d{2})(\d{2})(\d{4})$/;
// "1122031" is 1 December or 11 February.
const AMBIGUOUS_DATE = /^\d{6,7}$/;
const CENTURY_PREFIX = '20';
// No document is valid for longer, so a later year is a typing error.
const MAX_VALIDITY_YEARS = 30;

/**
 * Blank `text` returns `{}`.
 *
 * @returns {{date?: string, error?: 'format' | 'ambiguous' | 'nonexistent'}} `date` is in ISO 8601.
 */
export function parseDayFirstDate(text) {
  const input = convertIndicDigits(text).trim();
  if (input === '') {
    return {};
  }
  const match = SEPARATED_DATE.exec(input) ?? COMPACT_DATE.exec(input);
  if (!match) {
    return { error: AMBIGUOUS_DATE.test(input) ? 'ambiguous' : 'format' };
  }
  const [, day, month, year] = match;
  const dateParts = [Number(year.padStart(4, CENTURY_PREFIX)), Number(month) - 1, Number(day)];
  if (!isExists(...dateParts)) {
    return { error: 'nonexistent' };
  }
  return { date: format(new Date(...dateParts), 'yyyy-MM-dd') };
}

/** `parseDayFirstDate`, with the errors 'past' (before the day of `now`) and 'distant'. */
export function parseValidUntil(text, now) {
  const result = parseDayFirstDate(text);
  if (!result.date) {
    return result;
  }
  const date = parseISO(result.date);
  if (date < startOfDay(now)) {
    return { error: 'past' };
  }
  if (date > addYears(now, MAX_VALIDITY_YEARS)) {
    return { error: 'distant' };
  }
  return result;
}

/** "2031-03-04" → "4 March 2031", in any time zone. */
export function formatValidUntil(isoDate) {
  return formatDateTime(parseISO(isoDate), 'd MMMM yyyy');
}
