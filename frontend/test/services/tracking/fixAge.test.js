import { calculateFixAgeMs } from '../../../src/services/tracking/fixAge';
import { syncServerClock } from '../../../src/utils/serverClock';

const TRUE_TIME = Date.parse('2027-01-10T10:00:00.000Z');

function setPhoneClockError(errorS) {
  jest.setSystemTime(TRUE_TIME + errorS * 1000);
  syncServerClock(new Date(TRUE_TIME).toISOString());
}

describe('calculateFixAgeMs', () => {
  it.each([3600, -3600, 60, -60])(
    'dates a late fix in satellite time when the phone’s clock is off by %i s',
    (errorS) => {
      setPhoneClockError(errorS);
      calculateFixAgeMs({ timestamp: TRUE_TIME });

      expect(calculateFixAgeMs({ timestamp: TRUE_TIME - 120_000 })).toBe(120_000);
    },
  );

  it.each([3600, -3600, 60, -60])(
    'dates a late fix in phone time when that clock is off by %i s',
    (errorS) => {
      setPhoneClockError(errorS);
      calculateFixAgeMs({ timestamp: Date.now() });

      expect(calculateFixAgeMs({ timestamp: Date.now() - 120_000 })).toBe(120_000);
    },
  );

  it('follows a change from phone time to satellite time', () => {
    setPhoneClockError(3600);
    calculateFixAgeMs({ timestamp: Date.now() });

    expect(calculateFixAgeMs({ timestamp: TRUE_TIME - 1000 })).toBe(1000);
  });

  it('returns 0 for a timestamp in the future of both clocks', () => {
    setPhoneClockError(0);

    expect(calculateFixAgeMs({ timestamp: TRUE_TIME + 60_000 })).toBe(0);
  });
});
