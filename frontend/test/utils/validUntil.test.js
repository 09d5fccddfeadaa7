import { formatValidUntil, parseValidUntil } from '../../src/utils/validUntil';

const NOW = new Date(2027, 0, 11, 18, 30);

describe('parseValidUntil', () => {
  it.each(['04/03/2031', '4-3-2031', '4.3.31', ' 4 3 2031 ', '04032031', '०४/०३/२०३१', '೪/೩/೨೦೩೧'])(
    'parses "%s" day first',
    (text) => {
      expect(parseValidUntil(text, NOW)).toEqual({ date: '2031-03-04' });
    },
  );

  it('accepts the current day', () => {
    expect(parseValidUntil('11/01/2027', NOW)).toEqual({ date: '2027-01-11' });
  });

  it('returns neither a date nor an error for blank text', () => {
    expect(parseValidUntil('  ', NOW)).toEqual({});
  });

  it.each([
    ['1122031', 'ambiguous'],
    ['112031', 'ambiguous'],
    ['2031-03-04', 'format'],
    ['03/2031', 'format'],
    ['03/31/2031', 'nonexistent'],
    ['29/02/2031', 'nonexistent'],
    ['10/01/2027', 'past'],
    ['04/03/2301', 'distant'],
  ])('rejects "%s" with the error %s', (text, error) => {
    expect(parseValidUntil(text, NOW)).toEqual({ error });
  });
});

describe('formatValidUntil', () => {
  it('names the month', () => {
    expect(formatValidUntil('2031-03-04')).toBe('4 March 2031');
  });
});
