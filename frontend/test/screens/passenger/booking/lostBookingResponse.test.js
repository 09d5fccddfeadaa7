import { screen } from '@testing-library/react-native';

import { createBookingServer, openRideOptions } from '../../../support/booking';
import { buildRide } from '../../../support/factories/index';
import { failConnection } from '../../../support/fakeServer';
import { pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

const CHECKING_TEXT = 'We don’t know yet if your ride was booked. Checking…';

let server;

beforeEach(async () => {
  server = createBookingServer();
  server.setReply('POST /rides', failConnection);
  await renderApp({ server });
  await openRideOptions();
  await pressByRole('checkbox', 'A woman traveller will ride');
});

describe('a booking whose response is lost', () => {
  it('shows the ride that the server created', async () => {
    server.setRide(buildRide());

    await pressButton(/^Book Mini/);

    expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
  });

  it('shows that no ride is booked once the server has responded', async () => {
    await pressButton(/^Book Mini/);

    expect(await screen.findByRole('alert', { name: /no ride is booked/ })).toBeOnTheScreen();
  });

  describe('while the current ride does not load', () => {
    beforeEach(async () => {
      server.setReply('GET /rides/current', failConnection);
      await pressButton(/^Book Mini/);
    });

    it('shows that the outcome is unknown', async () => {
      expect(await screen.findByText(CHECKING_TEXT)).toBeOnTheScreen();
    });

    it('locks the choices', async () => {
      await screen.findByText(CHECKING_TEXT);

      expect(screen.getByRole('checkbox', { name: /An adult man/ })).toBeDisabled();
    });

    it('shows the ride when a later check succeeds', async () => {
      await screen.findByText(CHECKING_TEXT);
      server.setRide(buildRide());

      await advanceTime(3000);

      expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
    });
  });
});
