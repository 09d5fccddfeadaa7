import { createFakeBattery } from '../../dev/fakes/battery';
import { createFakeLocation } from '../../dev/fakes/location';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import { PhoneMap } from '../../src/device/PhoneMap';
import { setDevice } from '../../src/services/device';
import { showSystemDialog } from './appState';
import { createFakeCamera } from './fakeCamera';

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
  };
}

/** A fake location adapter with Android's limits, whose dialogs move the app to the background. */
export function createAndroidLocation(options) {
  return createFakeLocation({ platform: 'android', showSystemDialog, ...options });
}

/** Makes the app use fake adapters that are connected to `server`, and returns them. */
export function installFakeDevice(server, overrides) {
  const device = {
    apiUrl: 'https://api.test',
    MapView: PhoneMap,
    location: createFakeLocation({}),
    camera: createFakeCamera(),
    battery: createFakeBattery(),
    notifications: createFakeNotifications(),
    secureStorage: createMemoryStorage(),
    createSocket: server.createSocket,
    haptics: {
      playSelection: jest.fn(),
      playSuccess: jest.fn(),
      playError: jest.fn(),
      playAlert: jest.fn(),
      playHeavyImpact: jest.fn(),
    },
    alarm: { startSound: jest.fn(), stopSound: jest.fn() },
    fileSharing: {
      downloadFile: jest.fn(async ({ fileName }) => ({ uri: `file:///${fileName}`, fileName })),
      shareCsvFile: jest.fn(),
      deleteAllFiles: jest.fn(),
    },
    openCheckout: jest.fn(),
    ...overrides,
  };
  setDevice(device);
  return device;
}
