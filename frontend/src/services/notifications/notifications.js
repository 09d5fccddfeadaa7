import { t } from 'i18next';
import { AppState } from 'react-native';

import { getDevice } from '../device';

export function isInBackground() {
  return AppState.currentState === 'background';
}

/** The system shows its prompt only while the permission is undetermined. */
export function requestNotificationPermission() {
  return getDevice().notifications.requestPermission({
    channelName: t('driver.alerts.channelName'),
  });
}

/**
 * Replaces the notification with the same `id`. In the foreground the screen shows the event.
 *
 * @param {{id: string, title: string, body: string}} notification
 */
export function notifyInBackground(notification) {
  if (isInBackground()) {
    getDevice().notifications.showNotification(notification);
  }
}

export function dismissNotification(id) {
  getDevice().notifications.dismissNotification(id);
}
