import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeLocation } from '../../../../dev/fakes/location';
import { setAppState } from '../../../support/appState';
import { DROP, PICKUP } from '../../../support/factories/index';
import { createAndroidLocation } from '../../../support/fakeDevice';
import { createFakeServer, failConnection } from '../../../support/fakeServer';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

it('shows the passenger’s first name in the greeting', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: /^Good \w+, Ananya$/ })).toBeOnTheScreen();
});

it('names the current location as the pickup', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: /12th Main Road/ })).toBeOnTheScreen();
});

it('uses the current location once the permission is granted', async () => {
  await renderApp({ device: { location: createFakeLocation({ permission: 'undetermined' }) } });

  expect(await screen.findByRole('button', { name: /12th Main Road/ })).toBeOnTheScreen();
});

it('keeps the current location as the pickup when its name cannot be loaded', async () => {
  const server = createFakeServer();
  server.setReply('GET /places/nearest', failConnection);

  await renderApp({ server });

  expect(await screen.findByRole('button', { name: /Pinned location/ })).toBeOnTheScreen();
});

it('omits a recent place that is at the pickup', async () => {
  const server = createFakeServer();
  server.setReply('GET /me/recent-places', [{ ...PICKUP, label: 'Metro Gate' }, DROP]);

  await renderApp({ server });

  await screen.findByText(PICKUP.label);
  await screen.findByText('Forum Mall');
  expect(screen.queryByText('Metro Gate')).toBeNull();
});

it('prompts for a typed pickup when the permission is denied', async () => {
  await renderApp({ device: { location: createFakeLocation({ permission: 'denied' }) } });

  await pressButton(/Type your pickup/);

  expect(await screen.findByLabelText('Pickup')).toHaveDisplayValue('');
});

it('prompts for a typed pickup when no position is available', async () => {
  const location = {
    ...createFakeLocation({}),
    getCurrentPosition: () => Promise.reject(new Error('Location services are disabled')),
  };

  await renderApp({ device: { location } });

  expect(await screen.findByRole('button', { name: /Type your pickup/ })).toBeOnTheScreen();
});

it('opens the phone’s settings to allow a denied permission', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ device: { location: createFakeLocation({ permission: 'denied' }) } });

  await pressButton('Allow');

  expect(openSettings).toHaveBeenCalled();
});

it('finds the position on retry', async () => {
  const location = createFakeLocation({});
  jest.spyOn(location, 'getCurrentPosition').mockRejectedValueOnce(new Error('No position'));
  await renderApp({ device: { location } });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /12th Main Road/ })).toBeOnTheScreen();
});

it.each([
  ['Koramangala', 'Koramangala · 5.3 km'],
  ['Forum Mall', '5.3 km'],
  ['', '5.3 km'],
])('describes a recent place whose area is "%s"', async (area, expectedText) => {
  const server = createFakeServer();
  server.setReply('GET /me/recent-places', [{ ...DROP, area }]);

  await renderApp({ server });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('with Location off', () => {
  let location;

  beforeEach(async () => {
    location = createAndroidLocation({ areServicesEnabled: false });
    jest.spyOn(location, 'requestServices');
    await renderApp({ device: { location } });
  });

  it('shows a notice without a system dialog', async () => {
    expect(await screen.findByText('Location is off on your phone')).toBeOnTheScreen();
    expect(location.requestServices).not.toHaveBeenCalled();
  });

  it('finds the position after Turn on', async () => {
    await pressButton('Turn on');

    expect(await screen.findByRole('button', { name: /12th Main Road/ })).toBeOnTheScreen();
  });

  it('finds the position on return from Settings', async () => {
    await screen.findByText('Location is off on your phone');

    await setAppState('background');
    location.setServicesEnabled(true);
    await setAppState('active');

    expect(await screen.findByRole('button', { name: /12th Main Road/ })).toBeOnTheScreen();
  });
});
