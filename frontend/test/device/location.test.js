import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createPhoneLocation } from '../../src/device/location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

// Read before the first test clears the mocks: importing the module defines the task.
const [taskName, runTask] = TaskManager.defineTask.mock.calls[0];

async function deliverLocation(coords) {
  const listener = jest.fn();
  createPhoneLocation().setPositionListener(listener);
  const location = {
    coords: { latitude: 12.9, longitude: 77.6, heading: 90, accuracy: 8, ...coords },
    timestamp: 1000,
  };
  await runTask({ data: { locations: [location] } });
  return listener.mock.lastCall[0];
}

describe('phone location', () => {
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

  it('starts the task so that a parked driver keeps reporting', async () => {
    await createPhoneLocation().startUpdates({ title: 'Online', body: 'Sharing your location' });

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({ distanceInterval: 0, pausesUpdatesAutomatically: false }),
    );
  });

  it('runs the task as a foreground service with the given text', async () => {
    await createPhoneLocation().startUpdates({ title: 'Online', body: 'Sharing your location' });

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
