import * as Notifications from 'expo-notifications';

import { phoneNotifications } from '../../src/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { MAX: 7 },
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const NOTIFICATION = { id: 'ride', title: 'Lakshmi has arrived', body: 'KA 01 AB 1234' };

describe('phone notifications', () => {
  it('creates the channel before the permission request, as Android requires', async () => {
    await phoneNotifications.requestPermission({ channelName: 'Rides' });

    const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(requestCallIndex);
  });

  it('posts to the channel that it created', async () => {
    await phoneNotifications.requestPermission({ channelName: 'Rides' });

    await phoneNotifications.showNotification(NOTIFICATION);

    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({ channelId });
  });

  it('posts a time-sensitive notification with sound and the given ID', async () => {
    await phoneNotifications.showNotification(NOTIFICATION);

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'ride',
      content: { title: 'Lakshmi has arrived', sound: true, interruptionLevel: 'timeSensitive' },
    });
  });
});
