import { screen } from '@testing-library/react-native';

import { flushPingQueue } from '../../src/services/tracking/pingQueue';
import { createFakeServer } from '../support/fakeServer';
import { openHistory } from '../support/history';
import { pressButton, pressByRole } from '../support/interactions';
import { launchUpgradedApp, storeJson } from './launchUpgradedApp';
import {
  ARRIVED_RIDE,
  ARRIVING_RIDE,
  DRIVER,
  DRIVER_PROFILE,
  ONBOARDING_DRAFT,
  QUEUED_PING,
  STARTED_RIDE,
  UNPAID_RIDE,
} from './releasedData';

function launchDriverApp(storedData) {
  return launchUpgradedApp({ user: DRIVER, driverProfile: DRIVER_PROFILE, ...storedData });
}

describe('a driver’s released session and cache', () => {
  it('opens Home', async () => {
    await launchDriverApp();

    expect(await screen.findByRole('switch', { name: 'Online' })).toBeOnTheScreen();
  });

  it.each([ARRIVING_RIDE, ARRIVED_RIDE])(
    'shows the passenger with status=$status',
    async (ride) => {
      await launchDriverApp({ ride });

      expect(await screen.findAllByText(/Ananya/)).not.toHaveLength(0);
    },
  );

  it('shows the trip', async () => {
    await launchDriverApp({ ride: STARTED_RIDE });

    expect(await screen.findByRole('button', { name: 'End trip' })).toBeOnTheScreen();
  });

  it('shows the fare to collect', async () => {
    await launchDriverApp({ ride: UNPAID_RIDE });

    expect(await screen.findAllByText(/₹125/)).not.toHaveLength(0);
  });

  it('opens a paid ride from History', async () => {
    await launchDriverApp();
    await openHistory(DRIVER);

    await pressButton(/Forum Mall/);

    expect(await screen.findByText('Base fare')).toBeOnTheScreen();
  });

  it('shows the vehicle in Profile', async () => {
    await launchDriverApp();

    await pressByRole('tab', 'Profile');

    expect(await screen.findByText('Mini · KA 01 AB 1234')).toBeOnTheScreen();
  });
});

describe('a released onboarding draft', () => {
  it('resumes at its step with the entered vehicle', async () => {
    await storeJson('onboardingDraft', ONBOARDING_DRAFT);
    await launchDriverApp({
      driverProfile: { ...DRIVER_PROFILE, verification: null, submittedAt: null, vehicle: null },
    });

    await pressButton('Continue verification');

    expect(await screen.findByDisplayValue('Tata Tiago')).toBeOnTheScreen();
  });
});

describe('a released ping queue', () => {
  it('is posted unchanged', async () => {
    const server = createFakeServer();
    await storeJson('ping:2026-01-06T04:40:00.000Z', QUEUED_PING);

    await flushPingQueue();

    expect(server.getRequests('POST /driver/pings')[0].body).toEqual([QUEUED_PING]);
  });
});
