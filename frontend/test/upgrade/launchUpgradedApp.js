import AsyncStorage from '@react-native-async-storage/async-storage';

import { emitNetInfoChange } from '../support/connection';
import { buildUser } from '../support/factories/index';
import { installFakeDevice } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';
import { CONFIG, HISTORY, SAFETY_STATE } from './releasedData';

export function storeJson(key, value) {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

function storeCache(userId, entries) {
  return Promise.all(
    Object.entries(entries)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => storeJson(`offlineCache:1:${userId}:${name}`, value)),
  );
}

/** Fills the storage under the keys of version 1.0.0, then launches with the server unreachable. */
export async function launchUpgradedApp({ user, ride = null, driverProfile, sosAlert }) {
  const server = createFakeServer();
  server.isReachable = false;
  server.setReply('GET /me', buildUser(user));
  const { secureStorage } = installFakeDevice(server);
  await secureStorage.setItem('sessionToken', 'released-token');
  await secureStorage.setItem('sessionUser', JSON.stringify(user));
  if (sosAlert) {
    await secureStorage.setItem('sosAlert', JSON.stringify(sosAlert));
  }
  await storeCache(user.id, {
    ride,
    '["config"]': CONFIG,
    '["rides","history","all"]': HISTORY,
    '["safety","state"]': SAFETY_STATE,
    '["driver","profile"]': driverProfile,
  });
  return renderApp({ server, user: null, device: { secureStorage } });
}

export async function reconnectServer(server) {
  server.isReachable = true;
  await emitNetInfoChange({ isConnected: true });
  await server.waitForSocket();
}
