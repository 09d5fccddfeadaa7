import {
  connectLocationUpdates,
  registerLocationConsumer,
  startLocationUpdates,
  stopLocationUpdates,
} from '../../../src/services/tracking/locationUpdates';
import { setAppState } from '../../support/appState';
import { createAndroidLocation, installFakeDevice } from '../../support/fakeDevice';
import { advanceTime, advanceTimeInBackground } from '../../support/timers';

const DRIVER_REQUEST = { intervalMs: 5000, notification: { title: 'Online', body: 'Sharing' } };
const SOS_REQUEST = { intervalMs: 10_000, notification: { title: 'SOS', body: 'Sharing' } };

let location;
let sosConsumer;

function buildConsumer() {
  return { handlePositions: jest.fn(), isActive: jest.fn(async () => false) };
}

beforeEach(async () => {
  await setAppState('active');
  location = createAndroidLocation();
  installFakeDevice({}, { location });
  connectLocationUpdates();
  sosConsumer = buildConsumer();
  registerLocationConsumer('driver', buildConsumer());
  registerLocationConsumer('sos', sosConsumer);
});

describe('location updates', () => {
  it('uses the shortest interval and the newest consumer’s notification', async () => {
    await startLocationUpdates('driver', DRIVER_REQUEST);

    await startLocationUpdates('sos', SOS_REQUEST);

    expect(location.getUpdateRequest()).toMatchObject({
      intervalMs: 5000,
      notification: { title: 'SOS' },
    });
  });

  it('continues for the remaining consumer', async () => {
    await startLocationUpdates('driver', DRIVER_REQUEST);
    await startLocationUpdates('sos', SOS_REQUEST);

    await stopLocationUpdates('driver');

    expect(location.getUpdateRequest().intervalMs).toBe(10_000);
  });

  it('stops with the last consumer', async () => {
    await startLocationUpdates('sos', SOS_REQUEST);

    await stopLocationUpdates('sos');

    expect(location.getUpdateRequest()).toBeNull();
  });

  it('continues after a process restart for a consumer that is active in storage', async () => {
    await location.startUpdates(SOS_REQUEST);
    sosConsumer.isActive.mockResolvedValue(true);

    await stopLocationUpdates('driver');

    expect(location.getUpdateRequest().intervalMs).toBe(10_000);
  });

  it('does not lose a start that follows an unfinished stop', async () => {
    await Promise.all([stopLocationUpdates('driver'), startLocationUpdates('sos', SOS_REQUEST)]);

    expect(location.getUpdateRequest().intervalMs).toBe(10_000);
  });

  it('delivers fixes in the background, where timers are paused', async () => {
    const timerCallback = jest.fn();
    setTimeout(timerCallback, 1000);
    await startLocationUpdates('sos', SOS_REQUEST);
    await setAppState('background');

    await advanceTimeInBackground(20_000);

    expect(sosConsumer.handlePositions).toHaveBeenCalledTimes(3);
    expect(timerCallback).not.toHaveBeenCalled();
  });

  it('applies a request that was rejected in the background on the return to the foreground', async () => {
    await setAppState('background');
    await expect(startLocationUpdates('sos', SOS_REQUEST)).rejects.toThrow('appState=background');

    await setAppState('active');
    await advanceTime(0);

    expect(location.getUpdateRequest().intervalMs).toBe(10_000);
  });
});
