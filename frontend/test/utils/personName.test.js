import { parseName } from '../../src/utils/personName';

describe('parseName', () => {
  it('normalizes spacing', () => {
    expect(parseName('  Ananya   Rao ')).toBe('Ananya Rao');
  });

  it('accepts any script', () => {
    expect(parseName('ಅನನ್ಯಾ')).toBe('ಅನನ್ಯಾ');
  });

  it.each(['', ' A ', 'a'.repeat(51)])('rejects "%s"', (text) => {
    expect(parseName(text)).toBeNull();
  });
});
