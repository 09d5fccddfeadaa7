import { getEmergencyContacts } from '../../../src/utils/safety/emergencyContact';

describe('getEmergencyContacts for a user cached by the first release', () => {
  it('returns the single contact as reachable', () => {
    const user = { emergencyContactName: 'Meera', emergencyContactPhone: '+919000000009' };

    expect(getEmergencyContacts(user)).toEqual([
      { name: 'Meera', phone: '+919000000009', sharesNightTrips: false, canReceiveSms: true },
    ]);
  });

  it('returns no contact if emergencyContactPhone is null', () => {
    expect(getEmergencyContacts({ emergencyContactPhone: null })).toEqual([]);
  });
});
