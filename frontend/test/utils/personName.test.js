import firstNames from '../../../backend/tests/domain/first_names.json';
import { getFirstName, parseName } from '../../src/utils/personName';

describe('parseName', () => {
  it('normalizes spacing', () => {
    expect(parseName('  Ananya   Rao ')).toBe('Ananya Rao');
  });

  it('accepts any script', () => {
    expect(parseName('ಅನನ್ಯಾ')).toBe('ಅನನ್ಯಾ');
  });

  it.each(['', ' A ', '12345', '..', 'a'.repeat(51)])('rejects "%s"', (text) => {
    expect(parseName(text)).toBeNull();
  });
});

it.each(firstNames)('extracts the first name of %j as %j', (name, expectedFirstName) => {
  expect(getFirstName(name)).toBe(expectedFirstName);
});
