import { screen } from '@testing-library/react-native';

import { MEERA } from '../../../support/factories/contacts';
import { buildStartedRide, buildUser } from '../../../support/factories/index';
import { enterText, pressButton } from '../../../support/interactions';
import { acceptContacts } from '../../../support/profile';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

const INVITATION = 'Add a contact to alert in an SOS';

async function renderTrip({ user = buildUser(), ride = buildStartedRide() } = {}) {
  const app = await renderApp({ user, ride });
  await screen.findByText('to Forum Mall');
  await advanceTime(1000);
  return app;
}

describe('the invitation to add an emergency contact', () => {
  it('ends when a contact is saved from it', async () => {
    const { server } = await renderTrip();
    acceptContacts(server);
    await pressButton(INVITATION);
    await enterText('Contact’s name', 'Meera');
    await enterText('Contact’s mobile number', '90000 12345');

    await pressButton('Save');

    await screen.findByText('Emergency contact saved');
    expect(screen.queryByText(INVITATION)).not.toBeOnTheScreen();
  });

  it('is absent for a passenger with a contact', async () => {
    await renderTrip({ user: buildUser({ emergencyContacts: [MEERA] }) });

    expect(screen.queryByText(INVITATION)).not.toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    await renderTrip();
    await pressButton('Don’t ask again');
    screen.unmount();

    await renderTrip();

    expect(screen.queryByText(INVITATION)).not.toBeOnTheScreen();
  });

  it('is not repeated on the next ride', async () => {
    await renderTrip();
    await screen.findByText(INVITATION);
    screen.unmount();

    await renderTrip({ ride: buildStartedRide({ id: 'ride-2' }) });

    expect(screen.queryByText(INVITATION)).not.toBeOnTheScreen();
  });
});
