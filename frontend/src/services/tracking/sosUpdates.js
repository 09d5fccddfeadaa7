import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';

import { getDevice } from '../device';
import {
  registerLocationConsumer,
  startLocationUpdates,
  stopLocationUpdates,
} from './locationUpdates';

/** @typedef {'background' | 'foregroundOnly' | 'servicesOff' | 'denied'} SosLocationAccess */

const CONSUMER_NAME = 'sos';
const REQUESTED_KEY = 'sosUpdatesRequested';
// Also the interval of an alert's retries in the background.
const UPDATE_INTERVAL_MS = 5000;

/** Calls `listener` with each batch of positions while updates are requested, also after a restart. */
export function setSosPositionListener(listener) {
  registerLocationConsumer(CONSUMER_NAME, {
    isActive: areUpdatesRequested,
    async handlePositions(positions) {
      if (await areUpdatesRequested()) {
        await listener(positions);
      }
    },
  });
}

/**
 * Starts location updates unless they run. The foreground permission suffices, provided that the
 * app is in the foreground at the start. Shows no dialog and never rejects.
 *
 * @returns {Promise<SosLocationAccess>}
 */
export async function ensureSosUpdates() {
  // The text does not name the SOS: someone else can read the lock screen.
  const notification = {
    title: t('safety.sos.notification.title'),
    body: t('safety.sos.notification.body'),
  };
  const [, start] = await Promise.allSettled([
    AsyncStorage.setItem(REQUESTED_KEY, 'true'),
    startLocationUpdates(CONSUMER_NAME, { intervalMs: UPDATE_INTERVAL_MS, notification }),
  ]);
  const restriction = await findRestriction().catch(() => null);
  return restriction ?? (start.status === 'fulfilled' ? 'background' : 'foregroundOnly');
}

/** Never rejects. */
export function stopSosUpdates() {
  return Promise.allSettled([
    AsyncStorage.removeItem(REQUESTED_KEY),
    stopLocationUpdates(CONSUMER_NAME),
  ]);
}

async function areUpdatesRequested() {
  return (await AsyncStorage.getItem(REQUESTED_KEY)) !== null;
}

async function findRestriction() {
  const { location } = getDevice();
  if ((await location.getPermission()) !== 'granted') {
    return 'denied';
  }
  return (await location.hasServicesEnabled()) ? null : 'servicesOff';
}
