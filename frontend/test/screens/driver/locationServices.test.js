import { screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../support/appState';
import { renderDriverApp } from '../../support/driver';
import { pressButton, pressByRole } from '../../support/interactions';
import { advanceTime } from '../../support/timers';

const LOCATION_OFF = { areServicesEnabled: false };
const WARNING = /Location is off on your phone, so/;

async function pressOnlineWithLocationOff() {
  const app = await renderDriverApp({ profile: { online: false }, location: LOCATION_OFF });
  await pressByRole('switch', 'Online');
  await screen.findByText('Turn on location to go online');
  return app;
}

describe('going online with Location off', () => {
  it('sends no request', async () => {
    const { server } = await pressOnlineWithLocationOff();

    expect(server.getRequests('PUT /driver/availability')).toEqual([]);
  });

  it('continues once the button has turned Location on', async () => {
    await pressOnlineWithLocationOff();

    await pressButton('Turn on location');

    expect(await screen.findByText('You’re online')).toBeOnTheScreen();
  });

  it('sends no request when the system dialog is declined', async () => {
    const { server, device } = await pressOnlineWithLocationOff();
    jest.spyOn(device.location, 'requestServices').mockResolvedValue(false);

    await pressButton('Turn on location');

    expect(server.getRequests('PUT /driver/availability')).toEqual([]);
  });
});

describe('an online driver', () => {
  it('is warned within 5 s of switching Location off', async () => {
    const { device } = await renderDriverApp();
    await screen.findByText('You’re online');

    device.location.setServicesEnabled(false);
    await advanceTime(5000);

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('clears the warning with its button', async () => {
    await renderDriverApp({ location: LOCATION_OFF });

    await pressButton('Turn on location');

    await waitFor(() => expect(screen.queryByText(WARNING)).not.toBeOnTheScreen());
  });

  it('sees no system dialog on returning to the app with Location off', async () => {
    const showSystemDialog = jest.fn();
    await renderDriverApp({ location: { ...LOCATION_OFF, showSystemDialog } });
    await screen.findByText(WARNING);

    await setAppState('background');
    await setAppState('active');

    expect(showSystemDialog).not.toHaveBeenCalled();
  });
});
