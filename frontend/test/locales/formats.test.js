import { changeLanguage } from 'i18next';

import { formatDate, formatMonth, formatRupees, formatTime } from '../../src/utils/format';

const EVENING = new Date(2027, 0, 10, 20, 47);

describe('formats by language', () => {
  it.each([
    ['hi', 'रवि 10 जन'],
    ['kn', 'ಭಾನು 10 ಜನ'],
  ])('formats a date in %s', async (language, expectedText) => {
    await changeLanguage(language);

    expect(formatDate(EVENING)).toBe(expectedText);
  });

  it.each([
    ['hi', 'जनवरी 2027'],
    ['kn', 'ಜನವರಿ 2027'],
  ])('formats a month in %s', async (language, expectedText) => {
    await changeLanguage(language);

    expect(formatMonth(EVENING)).toBe(expectedText);
  });

  it.each([
    ['hi', '8:47 अपराह्न'],
    ['kn', '8:47 ಅಪರಾಹ್ನ'],
  ])('formats a time in %s', async (language, expectedText) => {
    await changeLanguage(language);

    expect(formatTime(EVENING)).toBe(expectedText);
  });

  it.each(['hi', 'kn'])('groups rupees by lakh in %s', async (language) => {
    await changeLanguage(language);

    expect(formatRupees(123456)).toBe('₹1,23,456');
  });
});
