import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBattery } from '../../../dev/fakes/battery';
import { useBatteryOfferStore } from '../../../src/stores/batteryOfferStore';
import { buildStartedRide, buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';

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

beforeEach(() => {
  jest.useFakeTimers();
  useBatteryOfferStore.setState(useBatteryOfferStore.getInitialState());
});
afterEach(() => jest.useRealTimers());

describe('low-battery handover', () => {
  it('is offered when the battery falls to 15%', async () => {
    const { device } = await renderTrip({ percent: 16 });
    device.battery = createFakeBattery({ percent: 15 });

    await advanceTime(30_000);

    expect(await screen.findByText('Your battery is at 15%')).toBeOnTheScreen();
  });

  it.each([{ percent: 16 }, { percent: 5, isCharging: true }, { percent: null }])(
    'is not offered for %j',
    async (batteryStatus) => {
      await renderTrip(batteryStatus);

      expect(screen.queryByText(/Your battery/)).not.toBeOnTheScreen();
    },
  );

  it('confirms both messages when she accepts', async () => {
    const { server } = await renderTrip({ percent: 10 });
    server.setReply('POST /rides/ride-1/battery-handover', { wasContactTexted: true });

    fireEvent.press(screen.getByRole('button', { name: 'Text us both' }));

    expect(await screen.findByText(/and Meera the link/)).toBeOnTheScreen();
  });

  it('stays closed after Not now', async () => {
    await renderTrip({ percent: 10 });

    fireEvent.press(screen.getByRole('button', { name: 'Not now' }));
    await advanceTime(30_000);

    expect(screen.queryByText(/Your battery/)).not.toBeOnTheScreen();
  });
});
