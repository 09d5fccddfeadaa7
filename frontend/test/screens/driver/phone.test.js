import { screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import { setAppState } from '../../support/appState';
import { renderDriverApp } from '../../support/driver';
import {
  buildAssignedRide,
  buildCancelledRide,
  buildStartedRide,
} from '../../support/factories/index';
import { pressButton, pressByRole } from '../../support/interactions';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const OFFLINE = { online: false };
const REVOKED_WARNING = /no longer has your precise location/;

async function changePermissionInSettings(location, permission) {
  await setAppState('background');
  location.setPermission(permission);
  await setAppState('active');
}

describe('driver’s location permission', () => {
  it('is not requested when the explanation is declined', async () => {
    const { device } = await renderDriverApp({
      profile: OFFLINE,
      location: { permission: 'undetermined' },
    });
    await pressByRole('switch', 'Online');

    await pressButton('Not now');

    expect(await device.location.getPermission()).toBe('undetermined');
  });

  it('shows a warning during a trip after revocation in Settings', async () => {
    const { device } = await renderDriverApp({ ride: buildStartedRide() });
    await screen.findByRole('button', { name: 'End trip' });

    await changePermissionInSettings(device.location, 'denied');

    expect(await screen.findByText(REVOKED_WARNING)).toBeOnTheScreen();
  });

  it('shows a warning at the pickup while it is denied', async () => {
    await renderDriverApp({
      ride: buildAssignedRide({ status: 'arrived' }),
      location: { permission: 'denied' },
    });

    expect(await screen.findByText(REVOKED_WARNING)).toBeOnTheScreen();
  });

  it('opens Settings from the warning', async () => {
    await renderDriverApp({ location: { permission: 'denied' } });

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('clears the warning when it is granted again', async () => {
    const { device } = await renderDriverApp({ location: { permission: 'denied' } });
    await screen.findByText(REVOKED_WARNING);

    await changePermissionInSettings(device.location, 'granted');

    await waitFor(() => expect(screen.queryByText('Open Settings')).not.toBeOnTheScreen());
  });
});

describe('driver’s notification permission', () => {
  it('is requested when the driver goes online', async () => {
    const { device } = await renderDriverApp({
      profile: OFFLINE,
      notifications: { permission: 'undetermined' },
    });

    await pressByRole('switch', 'Online');

    await screen.findByText('You’re online');
    expect(await device.notifications.getPermission()).toBe('granted');
  });

  it('allows going online with a warning when it is denied', async () => {
    await renderDriverApp({ profile: OFFLINE, notifications: { permission: 'denied' } });

    await pressByRole('switch', 'Online');

    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
    expect(screen.getByText('You’re online')).toBeOnTheScreen();
  });
});

describe('driver’s screen', () => {
  it('is kept awake on a ride', async () => {
    await renderDriverApp({ profile: OFFLINE, ride: buildStartedRide() });

    await waitFor(() => expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1));
  });

  it('is not kept awake for an offline driver after the ride', async () => {
    const { server } = await renderDriverApp({ profile: OFFLINE, ride: buildStartedRide() });
    await screen.findByRole('button', { name: 'End trip' });

    await server.updateRide(buildCancelledRide());

    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
  });
});
