import { getMessageTextError } from '../../../src/utils/chat/messageText';

describe('getMessageTextError', () => {
  it.each([
    ['one character', 'a'],
    ['2,000 characters', 'a'.repeat(2000)],
    ['2,000 emoji', '🙏'.repeat(2000)],
    ['2,000 characters between spaces', ` ${'a'.repeat(2000)}\n`],
  ])('accepts %s', (_description, text) => {
    expect(getMessageTextError(text)).toBeNull();
  });

  it('rejects whitespace', () => {
    expect(getMessageTextError(' \n ')).toBe('Write a message first.');
  });

  it('rejects 2,001 characters', () => {
    expect(getMessageTextError('a'.repeat(2001))).toBe(
      'Keep it to 2,000 characters. You have 2,001.',
    );
  });
});
