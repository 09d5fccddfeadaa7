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

  it.each(['', '12345', '90000123456789', 'phone'])('rejects "%s"', (text) => {
    expect(parsePhone(text, 'IN')).toBeNull();
  });
});

describe('formatPhone', () => {
  it('groups the digits as the country does', () => {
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
