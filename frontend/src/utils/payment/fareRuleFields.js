import { t } from 'i18next';

import { formatClockTime, parseClockTime } from '../clockTime';
import { formatRupees } from '../format';
import { parseAmount } from './amount';

const UNIT_SUFFIX = /\s*(%|kms?|mins?)\s*$/i;

function parseQuantity(text) {
  return parseAmount(text.replace(UNIT_SUFFIX, ''));
}

function parseInteger(text) {
  const quantity = parseQuantity(text);
  return Number.isInteger(quantity) ? quantity : null;
}

const RUPEES = {
  name: 'rupees',
  inputMode: 'decimal',
  parseText: parseAmount,
  formatValue: formatRupees,
};
const KILOMETRES = {
  name: 'kilometres',
  inputMode: 'decimal',
  parseText: parseQuantity,
  formatValue: (value) => t('common.units.kilometres', { value }),
};
const MINUTES = {
  name: 'minutes',
  inputMode: 'numeric',
  parseText: parseInteger,
  formatValue: (minutes) => t('common.units.minutes', { minutes }),
};
const PERCENT = {
  name: 'percent',
  inputMode: 'decimal',
  parseText: parseQuantity,
  formatValue: (value) => `${value}%`,
};
const TIME = {
  name: 'time',
  // The numeric keypads have no colon, and no letters for "pm".
  inputMode: 'text',
  parseText: parseClockTime,
  formatValue: formatClockTime,
};

/** The unit of each editable field of a fare rule. `parseText` returns null for invalid text. */
export const FIELD_UNITS = {
  base: RUPEES,
  includedKm: KILOMETRES,
  perKm: RUPEES,
  perMin: RUPEES,
  minimum: RUPEES,
  cancelFee: RUPEES,
  nightStart: TIME,
  nightEnd: TIME,
  nightSurchargePercent: PERCENT,
  freeWaitingMin: MINUTES,
  waitingPerMin: RUPEES,
  waitingIntervalMin: MINUTES,
  commissionPercent: PERCENT,
};

export const FARE_FIELDS = Object.keys(FIELD_UNITS);

/** A section with `switchField` is off while that field is 0. */
export const FARE_SECTIONS = [
  { name: 'trip', fields: ['base', 'includedKm', 'perKm', 'perMin', 'minimum', 'cancelFee'] },
  {
    name: 'night',
    switchField: 'nightSurchargePercent',
    fields: ['nightStart', 'nightEnd', 'nightSurchargePercent'],
  },
  {
    name: 'waiting',
    switchField: 'waitingPerMin',
    fields: ['waitingPerMin', 'waitingIntervalMin', 'freeWaitingMin'],
  },
  { name: 'commission', switchField: 'commissionPercent', fields: ['commissionPercent'] },
];

/** Returns the fields of the sections that `rule` has turned on. */
export function listActiveFields(rule) {
  return FARE_SECTIONS.filter(({ switchField }) => !switchField || rule[switchField] > 0).flatMap(
    ({ fields }) => fields,
  );
}

export function formatFieldValue(field, values) {
  return FIELD_UNITS[field].formatValue(values[field]);
}

export function listChangedFields(rule, values) {
  return FARE_FIELDS.filter((field) => values[field] !== rule[field]);
}
