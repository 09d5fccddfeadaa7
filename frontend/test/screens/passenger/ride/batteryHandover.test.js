import { screen } from '@testing-library/react-native';

import { createFakeBattery } from '../../../../dev/fakes/battery';
import { useBatteryOfferStore } from '../../../../src/stores/batteryOfferStore';
import { buildStartedRide, buildUser } from '../../../support/factories/index';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

async function renderTrip(batteryStatus) {
  const app = await renderApp({
    user: buildUser({ emergencyContactName: 'Meera', emergencyContactPhone: '+919000000009' }),
    ride: buildStartedRide(),
    device: { battery: createFakeBattery(batteryStatus) },
  });
  await screen.findByText('to Forum Mall');
  await advanceTime(1000);
  return app;
}

beforeEach(() => useBatteryOfferStore.setState(useBatteryOfferStore.getInitialState()));

describe('low-battery SMS', () => {
  it('is offered when the battery falls to 15%', async () => {
    const { device } = await renderTrip({ percent: 16 });
    device.battery = createFakeBattery({ percent: 15 });

    await advanceTime(30_000);

    expect(await screen.findByText('Battery 15%. Get ride details by SMS')).toBeOnTheScreen();
  });

  it.each([{ percent: 16 }, { percent: 5, isCharging: true }, { percent: null }])(
    'is not offered for %j',
    async (batteryStatus) => {
      await renderTrip(batteryStatus);

      expect(screen.queryByText(/^Battery/)).not.toBeOnTheScreen();
    },
  );

  it('confirms both messages when the passenger accepts', async () => {
    const { server } = await renderTrip({ percent: 10 });
    server.setReply('POST /rides/ride-1/battery-handover', { wasContactTexted: true });
    await pressButton(/^Battery/);

    await pressButton('Text us both');

    expect(await screen.findByText(/and Meera the link/)).toBeOnTheScreen();
  });

  it('stays closed after Not now', async () => {
    await renderTrip({ percent: 10 });
    await pressButton(/^Battery/);

    await pressButton('Not now');
    await advanceTime(30_000);

    expect(screen.queryByText(/^Battery/)).not.toBeOnTheScreen();
  });
});
