import { screen } from '@testing-library/react-native';

import { buildAssignedRide, buildCancelledRide, buildRide } from '../../../support/factories/index';
import { failConnection } from '../../../support/fakeServer';
import { pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

const NO_SEARCH_TEXT = /We haven’t started a search for another driver/;

async function reportDifferentDriver(currentRideReply) {
  const { server } = await renderApp({ ride: buildAssignedRide() });
  server.setReply('POST /rides/ride-1/cancel', () => {
    server.setReply('GET /rides/current', currentRideReply);
    return buildCancelledRide({ cancelledBy: 'passenger', cancelCause: 'different_driver' });
  });
  await pressButton('Cancel ride');
  await pressByRole('radio', 'Different driver or vehicle');
  await pressButton('Yes, cancel ride');
}

describe('reporting a different driver', () => {
  it('shows that no search has started when the ride has no replacement', async () => {
    await reportDifferentDriver(null);

    expect(await screen.findByText(NO_SEARCH_TEXT)).toBeOnTheScreen();
  });

  it('omits the no-search message when the ride has a replacement', async () => {
    await reportDifferentDriver(buildRide({ id: 'ride-2', previousRideId: 'ride-1' }));

    await advanceTime(1000);

    expect(screen.queryByText(NO_SEARCH_TEXT)).not.toBeOnTheScreen();
  });

  it('confirms only the cancellation when the current ride fails to load', async () => {
    await reportDifferentDriver(failConnection);

    expect(await screen.findByText('Ride cancelled. You haven’t been charged.')).toBeOnTheScreen();
  });
});
