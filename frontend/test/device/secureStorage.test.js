import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const mockKeychain = new Map();
const mockFileNames = new Set();
const mockAsyncStorage = AsyncStorage;
const mockSecureStore = SecureStore;
const mockPlatform = Platform;

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: function File(_directory, name) {
    return { exists: mockFileNames.has(name), create: () => mockFileNames.add(name) };
  },
}));

/** Evaluates the module again, as a new process does. The phone's storage persists. */
function launchStorage() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => mockAsyncStorage);
  jest.doMock('expo-secure-store', () => mockSecureStore);
  jest.doMock('react-native', () => ({ Platform: mockPlatform }));
  return require('../../src/device/secureStorage').phoneSecureStorage;
}

beforeEach(() => {
  mockKeychain.clear();
  mockFileNames.clear();
  jest.replaceProperty(mockPlatform, 'OS', 'ios');
});

it('stores an item so that a locked iPhone can read it and no backup holds it', async () => {
  await launchStorage().setItem('sessionToken', 'token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it.each(['sessionToken', 'sessionUser', 'sosAlert'])(
  'deletes %s after a reinstall',
  async (key) => {
    mockKeychain.set(key, 'previous-install');

    expect(await launchStorage().getItem(key)).toBeNull();
  },
);

it('keeps the session after an upgrade from a version without the marker', async () => {
  mockKeychain.set('sessionToken', 'token-1');
  await AsyncStorage.setItem('offlineCache:1:user-1:ride', 'null');

  expect(await launchStorage().getItem('sessionToken')).toBe('token-1');
});

it('keeps an SOS across a restart while AsyncStorage is empty', async () => {
  await launchStorage().setItem('sosAlert', 'alert-1');

  expect(await launchStorage().getItem('sosAlert')).toBe('alert-1');
});

it('keeps the session on Android, where an uninstall deletes it', async () => {
  jest.replaceProperty(mockPlatform, 'OS', 'android');
  mockKeychain.set('sessionToken', 'token-1');

  expect(await launchStorage().getItem('sessionToken')).toBe('token-1');
});
