import * as Notifications from 'expo-notifications';

import { colors } from '../theme';

const CHANNEL_ID = 'rides';
const VIBRATION_PATTERN_MS = [0, 500, 250, 500, 250, 500];

/** @type {import('../services/device').NotificationAdapter} */
export const phoneNotifications = {
  async getPermission() {
    return (await Notifications.getPermissionsAsync()).status;
  },

  async requestPermission({ channelName }) {
    // Android shows its prompt only once a channel exists. On iOS this call does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.MAX,
      vibrationPattern: VIBRATION_PATTERN_MS,
    });
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async showNotification({ id, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        color: colors.accent,
        interruptionLevel: 'timeSensitive',
      },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
};
