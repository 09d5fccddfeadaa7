import * as SecureStore from 'expo-secure-store';

import { phoneSecureStorage } from '../../src/device/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('stores an item so that a locked iPhone can read it and no backup holds it', async () => {
  await phoneSecureStorage.setItem('sessionToken', 'token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
