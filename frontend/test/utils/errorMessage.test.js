import { getErrorMessage } from '../../src/utils/errorMessage';

describe('getErrorMessage', () => {
  it('uses the singular for the last attempt', () => {
    const error = { code: 'wrong_sign_in_code', details: { attemptsLeft: 1 } };

    expect(getErrorMessage(error)).toBe('That code didn’t match. 1 attempt left.');
  });

  it('rounds the retry time up, so that a retry at the stated minute succeeds', () => {
    const retryAt = new Date(2027, 0, 10, 20, 47, 10).toISOString();

    expect(getErrorMessage({ code: 'sign_in_locked', details: { retryAt } })).toBe(
      'Too many wrong codes. Try again after 8:48\u00A0pm.',
    );
  });

  it.each([{ code: 'unlisted_code' }, new TypeError('x is undefined')])(
    'returns the generic message for %p',
    (error) => {
      expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
    },
  );
});
