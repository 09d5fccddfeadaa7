import countryNames from 'countries-list/minimal/countries.en.min.json';
import { getCountries, getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js';

import { extractDigits } from './digits';

export const DEFAULT_COUNTRY_CODE = 'IN';

/**
 * Returns the E.164 form of a typed or pasted number, or null when it is not valid.
 *
 * @param {string} countryCode ISO 3166-1 alpha-2; applies unless `text` has its own calling code.
 */
export function parsePhone(text, countryCode) {
  const prefix = text.includes('+') ? '+' : '';
  const phoneNumber = parsePhoneNumberFromString(prefix + extractDigits(text), countryCode);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** "+919000012345" → "+91 90000 12345". */
export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** "IN" → "+91". */
export function formatCallingCode(countryCode) {
  return `+${getCountryCallingCode(countryCode)}`;
}

/** Returns the countries whose name or calling code matches `query`: the default, then by name. */
export function searchCountries(query) {
  const searchText = query.trim().toLowerCase();
  return getCountries()
    .filter((code) => code in countryNames)
    .map((code) => ({ code, name: countryNames[code], callingCode: formatCallingCode(code) }))
    .filter(({ name, callingCode }) => `${name} ${callingCode}`.toLowerCase().includes(searchText))
    .sort(compareCountries);
}

function compareCountries(first, second) {
  const isDefault = ({ code }) => Number(code === DEFAULT_COUNTRY_CODE);
  return isDefault(second) - isDefault(first) || first.name.localeCompare(second.name);
}
