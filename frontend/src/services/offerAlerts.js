import { t } from 'i18next';
import { AppState } from 'react-native';

import { formatDistance, formatRupees } from '../utils/format';
import { getDevice } from './device';
import { fetchOffer } from './driver';
import { isInBackground } from './notifications';
import { getSocketStatus, subscribeToEvent } from './socket';

// A driver has at most one open offer, so a new notification replaces the previous one.
const NOTIFICATION_ID = 'offer';
const POLL_INTERVAL_MS = 4000;

/** @type {{rideId: string, expiresAt: string} | null} A repeated offer differs in `expiresAt`. */
let alertedOffer = null;
/** Epoch milliseconds on the phone's clock. */
let nextPollTime = 0;

/**
 * Announces offers with a notification while the app is in the background. An entry point calls
 * this at module scope, because a background launch mounts no view.
 */
export function connectOfferAlerts() {
  subscribeToEvent('offer', showOfferAlert);
  subscribeToEvent('offer.withdrawn', ({ rideId }) => {
    if (rideId === alertedOffer?.rideId) {
      dismissOfferAlert();
    }
  });
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      dismissOfferAlert();
    }
  });
}

/**
 * Fetches the open offer if the app is in the background without a socket, at most once per
 * POLL_INTERVAL_MS. Location updates call this, because timers do not run reliably there.
 */
export async function pollOfferInBackground() {
  if (!isInBackground() || getSocketStatus() === 'open' || Date.now() < nextPollTime) {
    return;
  }
  nextPollTime = Date.now() + POLL_INTERVAL_MS;
  try {
    const offer = await fetchOffer();
    if (offer) {
      await showOfferAlert(offer);
    } else if (alertedOffer) {
      await dismissOfferAlert();
    }
  } catch {
    // A later location update repeats the request.
  }
}

/** Removes the notification, and lets the next location update poll at once. */
export function resetOfferAlerts() {
  nextPollTime = 0;
  return dismissOfferAlert();
}

/** @param {import('./apiTypes').components['schemas']['OfferView']} offer */
async function showOfferAlert(offer) {
  const { rideId, expiresAt, estimatedFare, pickupDistanceM, pickupArea, dropArea } = offer;
  const isAlerted = rideId === alertedOffer?.rideId && expiresAt === alertedOffer.expiresAt;
  if (!isInBackground() || isAlerted) {
    return;
  }
  alertedOffer = { rideId, expiresAt };
  await getDevice().notifications.showNotification({
    id: NOTIFICATION_ID,
    title: t('driver.alerts.offerTitle', { fare: formatRupees(estimatedFare) }),
    body: t('driver.alerts.offerBody', {
      distance: formatDistance(pickupDistanceM),
      pickupArea,
      dropArea,
    }),
  });
}

function dismissOfferAlert() {
  alertedOffer = null;
  return getDevice().notifications.dismissNotification(NOTIFICATION_ID);
}
