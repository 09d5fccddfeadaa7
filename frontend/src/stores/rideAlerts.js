import { t } from 'i18next';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import { fetchChatMessages, LAST_READ_ENTRY } from '../services/api/chat';
import { getDevice } from '../services/device';
import { dismissNotification, notifyInBackground } from '../services/notifications/notifications';
import { subscribeToEvent } from '../services/socket/socket';
import { loadCacheEntry, saveCacheEntry } from '../services/storage/offlineCache';
import { getChatText, getOtherPartyName } from '../utils/chat/chatText';
import { buildGuestOptions } from '../utils/ride/guest';
import { buildRideNotification } from '../utils/ride/rideNotification';
import { isChatOpen, useRideStore } from './rideStore';
import { useSessionStore } from './sessionStore';
import { showToast } from './toastStore';

const LAST_ANNOUNCED_ENTRY = 'lastAnnouncedChatMessageId';
const NOTIFICATION_IDS = {
  status: 'ride',
  destination: 'destination',
  chat: 'chat',
  offline: 'offline',
  safetyCheck: 'safetyCheck',
};

/**
 * Announces the changes of the ride store and the other party's messages, whether the socket or a
 * poll delivered them. Called at start-up, because a background launch mounts no view.
 */
export function connectRideAlerts() {
  useRideStore.subscribe(announceRideChange);
  subscribeToEvent('chat.message', announceMessageEvent);
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      Object.values(NOTIFICATION_IDS).forEach((id) => dismissNotification(id));
    }
  });
}

/** Announces the other party's newest message, unless it has been read or announced. */
export async function pollChatMessages(ride) {
  const user = getUser();
  const messages = await fetchChatMessages(ride.id);
  const knownIds = await Promise.all([
    loadCacheEntry(user.id, LAST_READ_ENTRY),
    loadCacheEntry(user.id, LAST_ANNOUNCED_ENTRY),
  ]);
  const firstNewIndex = messages.findLastIndex(({ id }) => knownIds.includes(id)) + 1;
  const message = messages.slice(firstNewIndex).findLast(({ senderId }) => senderId !== user.id);
  if (message) {
    await announceMessage(message, ride, user);
  }
}

/** @param {import('../services/api/apiTypes').components['schemas']['DriverProfileView']} profile */
export function announceDriverOffline({ offlineReason }) {
  notifyInBackground({
    id: NOTIFICATION_IDS.offline,
    title: t('notifications.offline.title'),
    body:
      offlineReason === 'offers_missed'
        ? t('driver.home.offersMissed')
        : t('notifications.offline.body'),
  });
}

export function announceSafetyCheck(trigger, guestName) {
  const guestOptions = buildGuestOptions(guestName);
  notifyInBackground({
    id: NOTIFICATION_IDS.safetyCheck,
    title: t(
      trigger === 'left_pickup' ? 'safety.check.vehicle.title' : 'notifications.safetyCheck.title',
      guestOptions,
    ),
    body: t('notifications.safetyCheck.body', guestOptions),
  });
}

function getUser() {
  return useSessionStore.getState().user;
}

function announceRideChange({ ride }, { ride: previousRide }) {
  const role = getUser()?.role;
  if (!role || !ride || ride === previousRide) {
    return;
  }
  announceStatus(previousRide, ride, role);
  if (role === 'driver' && hasDestinationChanged(previousRide, ride)) {
    announceDestination(ride);
  }
}

function announceStatus(previousRide, ride, role) {
  const notification = buildRideNotification(ride, role);
  const previousNotification = previousRide && buildRideNotification(previousRide, role);
  if (notification && !shallow(notification, previousNotification)) {
    notifyInBackground({ id: NOTIFICATION_IDS.status, ...notification });
  }
}

function hasDestinationChanged(previousRide, ride) {
  const isSameTrip =
    previousRide?.id === ride.id && previousRide.status === 'in_trip' && ride.status === 'in_trip';
  return (
    isSameTrip &&
    (previousRide.drop.lat !== ride.drop.lat || previousRide.drop.lng !== ride.drop.lng)
  );
}

function announceDestination({ passenger, drop }) {
  const message = t('destination.changedByPassenger', {
    name: passenger.firstName,
    place: drop.label,
  });
  getDevice().haptics.playAlert();
  showToast({ message });
  notifyInBackground({
    id: NOTIFICATION_IDS.destination,
    title: t('notifications.destinationChanged'),
    body: message,
  });
}

function announceMessageEvent(event) {
  const { ride } = useRideStore.getState();
  const user = getUser();
  if (user && event.rideId === ride?.id && isChatOpen(ride) && event.senderId !== user.id) {
    announceMessage(event, ride, user);
  }
}

// No toast: it would let the other party cover the SOS button.
function announceMessage(message, ride, user) {
  notifyInBackground({
    id: NOTIFICATION_IDS.chat,
    title: getOtherPartyName(ride, user.role),
    body: getChatText(message),
  });
  getDevice().haptics.playSuccess();
  return saveCacheEntry(user.id, LAST_ANNOUNCED_ENTRY, message.id);
}
