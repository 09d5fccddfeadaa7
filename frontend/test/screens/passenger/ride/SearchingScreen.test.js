import { screen } from '@testing-library/react-native';

import { buildCancelledRide, buildRide, buildTime } from '../../../support/factories/index';
import { failConnection } from '../../../support/fakeServer';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

describe('SearchingScreen', () => {
  it('counts from the booking, not from the launch', async () => {
    const statusTimes = { requested: buildTime(-42) };

    await renderApp({ ride: buildRide({ statusTimes, searchExpiresAt: buildTime(78) }) });

    expect(await screen.findByRole('timer')).toHaveTextContent('0:42');
  });

  it('returns to Home after Cancel request', async () => {
    const { server } = await renderApp({ ride: buildRide() });
    server.setReply('POST /rides/ride-1/cancel', buildCancelledRide());

    await pressButton('Cancel request');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('stays open and shows an unconfirmed cancellation while offline', async () => {
    const { server } = await renderApp({ ride: buildRide() });
    server.setReply('POST /rides/ride-1/cancel', failConnection);

    await pressButton('Cancel request');

    expect(await screen.findByText(/couldn’t confirm/)).toBeOnTheScreen();
    expect(screen.getByText('Finding your driver')).toBeOnTheScreen();
  });
});
