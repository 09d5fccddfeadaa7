import { parsePlate } from '../../../src/utils/ride/vehicle';

describe('parsePlate', () => {
  it.each([
    'KA01AB1234',
    'KA.01.AB.1234',
    ' ka 01-ab 1234 ',
    'KA ೦೧ AB १२३४',
    'ＫＡ–01\u200bAB1234',
  ])('normalizes %j', (text) => {
    expect(parsePlate(text)).toBe('KA01AB1234');
  });

  it.each(['', 'KA1', 'KA01AB1234567', 'KA01#1234'])('returns null for %j', (text) => {
    expect(parsePlate(text)).toBeNull();
  });
});
