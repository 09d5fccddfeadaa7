import { countryPhoneData, phone as validatePhone } from 'phone';

import { extractDigits } from './digits';

export const DEFAULT_COUNTRY_CODE = 'IN';

// The server checks prefixes, with newer data. Without strictDetection an extra digit is dropped.
const VALIDATION_OPTIONS = { validateMobilePrefix: false, strictDetection: true };
const COUNTRIES = countryPhoneData.map((country) => ({
  code: country.alpha2,
  name: country.country_name,
  callingCode: `+${country.country_code}`,
}));

/**
 * Returns the E.164 form of a typed or pasted number, or null when it is not valid.
 *
 * @param {string} countryCode ISO 3166-1 alpha-2; applies unless `text` has its own calling code.
 */
export function parsePhone(text, countryCode) {
  const digits = extractDigits(text);
  const result = text.includes('+')
    ? validatePhone(`+${digits}`, VALIDATION_OPTIONS)
    : validatePhone(digits, { ...VALIDATION_OPTIONS, country: countryCode });
  return result.phoneNumber;
}

/** "+919000012345" → "+91 90000 12345". Only Indian national numbers are grouped. */
export function formatPhone(phone) {
  const { countryCode: callingCode } = validatePhone(phone, VALIDATION_OPTIONS);
  if (!callingCode) {
    return phone;
  }
  const digits = phone.slice(callingCode.length);
  return `${callingCode} ${callingCode === '+91' ? digits.replace(/^\d{5}/, '$& ') : digits}`;
}

/** "IN" → "+91". */
export function formatCallingCode(countryCode) {
  return COUNTRIES.find(({ code }) => code === countryCode).callingCode;
}

/** Returns the countries whose name or calling code matches `query`: the default, then by name. */
export function searchCountries(query) {
  const searchText = query.trim().toLowerCase();
  return COUNTRIES.filter(({ name, callingCode }) =>
    `${name} ${callingCode}`.toLowerCase().includes(searchText),
  ).sort(compareCountries);
}

function compareCountries(first, second) {
  const isDefault = ({ code }) => Number(code === DEFAULT_COUNTRY_CODE);
  return isDefault(second) - isDefault(first) || first.name.localeCompare(second.name);
}
