import { getAccountErrors } from '../../src/utils/accountErrors';

describe('getAccountErrors', () => {
  it.each([
    ['link_in_name', 'name'],
    ['not_mobile_number', 'phone'],
    ['timeout', 'form'],
  ])('assigns %s to %s', (code, expectedField) => {
    expect(Object.keys(getAccountErrors({ code }))).toEqual([expectedField]);
  });

  it('is empty without an error', () => {
    expect(getAccountErrors(null)).toEqual({});
  });
});
