import { initializeLocales } from './locales';
import { setDevice } from './services/device';
import { connectOfferAlerts } from './services/notifications/offerAlerts';
import { connectLocationUpdates } from './services/tracking/locationUpdates';
import { connectTracking } from './services/tracking/tracking';
import { connectDriverPolling } from './stores/driverPolling';
import { restoreLanguage } from './stores/languageStore';
import { connectRideAlerts } from './stores/rideAlerts';
import { connectSos } from './stores/sosLifecycle';
import { connectTripEnd } from './stores/tripEndStore';

/**
 * Starts everything that runs without a view. An entry point calls this at module scope, because a
 * background launch for a location update evaluates the bundle and mounts nothing.
 *
 * @param {import('./services/device').Device} device
 * @returns {Promise<void>} Resolves once the stored language applies. Rendering need not wait.
 */
export function startApp(device) {
  setDevice(device);
  initializeLocales();
  const languageRestoration = restoreLanguage();
  connectLocationUpdates();
  connectTracking();
  connectTripEnd();
  connectSos();
  connectOfferAlerts();
  connectRideAlerts();
  connectDriverPolling();
  return languageRestoration;
}
