import { screen } from '@testing-library/react-native';

import { createFakeBattery } from '../../../../dev/fakes/battery';
import { useBatteryOfferStore } from '../../../../src/stores/batteryOfferStore';
import { KAVYA, MEERA, RAVI } from '../../../support/factories/contacts';
import { buildStartedRide, buildUser } from '../../../support/factories/index';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

async function renderTrip(batteryStatus, emergencyContacts = [MEERA]) {
  const app = await renderApp({
    user: buildUser({ emergencyContacts }),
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

  it('names every contact in the offer', async () => {
    await renderTrip({ percent: 10 }, [MEERA, KAVYA, RAVI]);

    await pressButton(/^Battery/);

    expect(screen.getByText(/send Meera, Kavya and Ravi your live link/)).toBeOnTheScreen();
  });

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
