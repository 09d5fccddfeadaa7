import { formatPhone, parsePhone, searchCountries } from '../../src/utils/phone';

describe('parsePhone', () => {
  it.each([
    '9000012345',
    '90000 12345',
    '90000-12345',
    '09000012345',
    '+91 90000 12345',
    '919000012345',
    '९००००१२३४५',
    '೯೦೦೦೦೧೨೩೪೫',
  ])('parses %s as the same Indian number', (text) => {
    expect(parsePhone(text, 'IN')).toBe('+919000012345');
  });

  it('prefers a pasted calling code to the selected country', () => {
    expect(parsePhone('+44 7400 123456', 'IN')).toBe('+447400123456');
  });

  it.each([
    ['GB', '07400 123456', '+447400123456'],
    ['US', '(415) 555-2671', '+14155552671'],
    ['AE', '050 123 4567', '+971501234567'],
  ])('parses a national number of %s', (countryCode, text, expected) => {
    expect(parsePhone(text, countryCode)).toBe(expected);
  });

  it.each(['', '12345', '90000123456789', '+91 90000 123456', 'phone'])('rejects "%s"', (text) => {
    expect(parsePhone(text, 'IN')).toBeNull();
  });
});

describe('formatPhone', () => {
  it('separates the calling code of a foreign number', () => {
    expect(formatPhone('+447400123456')).toBe('+44 7400123456');
  });

  it('groups the digits of an Indian number', () => {
    expect(formatPhone('+919000012345')).toBe('+91 90000 12345');
  });
});

describe('searchCountries', () => {
  it('lists India first', () => {
    expect(searchCountries('')[0]).toEqual({ code: 'IN', name: 'India', callingCode: '+91' });
  });

  it.each([' NEPAL ', '+977'])('finds Nepal by "%s"', (query) => {
    expect(searchCountries(query)).toEqual([{ code: 'NP', name: 'Nepal', callingCode: '+977' }]);
  });
});
