import { t } from 'i18next';
import { AppState } from 'react-native';

import { formatDistance, formatRupees } from '../../utils/format';
import { fetchOffer } from '../api/driver';
import { getDevice } from '../device';
import { subscribeToEvent } from '../socket/socket';
import { isInBackground } from './notifications';

// A driver has at most one open offer, so a new notification replaces the previous one.
const NOTIFICATION_ID = 'offer';

/** @type {{rideId: string, expiresAt: string} | null} A repeated offer differs in `expiresAt`. */
let alertedOffer = null;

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

/** Replaces the `offer` and `offer.withdrawn` events while there is no socket. */
export async function pollOffer() {
  const offer = await fetchOffer();
  if (offer) {
    await showOfferAlert(offer);
  } else if (alertedOffer) {
    await dismissOfferAlert();
  }
}

/** @param {import('../api/apiTypes').components['schemas']['OfferView']} offer */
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

export function dismissOfferAlert() {
  alertedOffer = null;
  return getDevice().notifications.dismissNotification(NOTIFICATION_ID);
}
