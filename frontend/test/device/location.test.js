import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { createPhoneLocation } from '../../src/device/location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const REQUEST = {
  intervalMs: 5000,
  notification: { title: 'Online', body: 'Sharing your location' },
};
const LOCATION = {
  coords: { latitude: 12.9, longitude: 77.6, heading: 90, accuracy: 8 },
  timestamp: 1000,
};

// Read before the first test clears the mocks: importing the module defines the task.
const [taskName, runTask] = TaskManager.defineTask.mock.calls[0];

async function deliverLocation(coords) {
  const listener = jest.fn();
  createPhoneLocation().setPositionListener(listener);
  const location = { ...LOCATION, coords: { ...LOCATION.coords, ...coords } };
  await runTask({ data: { locations: [location] } });
  return listener.mock.lastCall[0];
}

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('phone location', () => {
  it('keeps the task name that installed apps have registered', () => {
    expect(taskName).toBe('driver-location');
  });

  it.each([
    [0, null],
    [8, 0],
  ])('reports a heading of 0 at %i m/s as %s', async (speed, heading) => {
    expect(await deliverLocation({ heading: 0, speed })).toMatchObject([{ heading }]);
  });

  it('requests fixes at the given interval', async () => {
    await createPhoneLocation().startUpdates(REQUEST);

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1].timeInterval).toBe(5000);
  });

  it('reads the position without the settings dialog', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(LOCATION);

    await createPhoneLocation().getCurrentPosition();

    expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  });

  it.each(['getCurrentPosition', 'startUpdates'])(
    'rejects %s with services off',
    async (methodName) => {
      Location.hasServicesEnabledAsync.mockResolvedValue(false);

      await expect(createPhoneLocation()[methodName](REQUEST)).rejects.toThrow('location services');
    },
  );

  it('reports services as off when Android’s dialog is declined', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Settings unsatisfied'));
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await createPhoneLocation().requestServices()).toBe(false);
    expect(Location.enableNetworkProviderAsync).toHaveBeenCalledTimes(1);
  });

  it('opens Settings to enable services on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createPhoneLocation().requestServices();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('returns the last known position with its own timestamp', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(LOCATION);

    expect(await createPhoneLocation().getLastKnownPosition()).toMatchObject({ timestamp: 1000 });
  });

  it('has no last known position without permission', async () => {
    Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Unauthorized'));

    expect(await createPhoneLocation().getLastKnownPosition()).toBeNull();
  });

  it('passes the background task’s positions to the listener', async () => {
    expect(await deliverLocation()).toEqual([
      { lat: 12.9, lng: 77.6, heading: 90, accuracyM: 8, timestamp: 1000 },
    ]);
  });

  it('reports an unknown heading as null', async () => {
    expect(await deliverLocation({ heading: -1 })).toMatchObject([{ heading: null }]);
  });

  it('omits a position that iOS marks as invalid', async () => {
    expect(await deliverLocation({ accuracy: -1 })).toEqual([]);
  });

  it('starts the task with options that keep stationary updates enabled', async () => {
    await createPhoneLocation().startUpdates(REQUEST);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({ distanceInterval: 0, pausesUpdatesAutomatically: false }),
    );
  });

  it('runs the task as a foreground service with the given text', async () => {
    await createPhoneLocation().startUpdates(REQUEST);

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1].foregroundService).toMatchObject({
      notificationTitle: 'Online',
      notificationBody: 'Sharing your location',
    });
  });

  it.each([
    [{ android: { accuracy: 'fine' } }, 'granted'],
    [{ android: { accuracy: 'coarse' } }, 'denied'],
    [{ ios: { accuracy: 'reduced' } }, 'denied'],
  ])('reports background permission with %j as %s', async (details, expectedPermission) => {
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });

    expect(await createPhoneLocation().getBackgroundPermission()).toBe(expectedPermission);
  });

  it('does not stop a task that was never started, which the library rejects', async () => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(false);

    await createPhoneLocation().stopUpdates();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
