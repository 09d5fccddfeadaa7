import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderDriverApp } from '../support/driver';
import {
  buildAssignedRide,
  buildCancelledRide,
  buildRide,
  buildSafetyCheck,
  buildSafetyState,
} from '../support/factories/index';
import { renderApp } from '../support/renderApp';

async function moveToBackground({ server, device }) {
  await server.waitForSocket();
  AppState.currentState = 'background';
  return {
    server,
    listTitles: () => device.notifications.listNotifications().map(({ title }) => title),
  };
}

async function renderInBackground(ride) {
  return moveToBackground(await renderApp({ ride }));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('ride alerts', () => {
  it.each([
    ['a match', buildAssignedRide(), 'Lakshmi is on her way'],
    ['an arrival', buildAssignedRide({ status: 'arrived' }), 'Lakshmi has arrived'],
    [
      'a cancellation',
      buildCancelledRide({ cancelledBy: 'driver', cancelCause: 'no_show' }),
      'Your ride was cancelled',
    ],
    [
      'a failed search',
      buildCancelledRide({ cancelledBy: 'system', cancelReason: 'no_driver' }),
      'No drivers nearby',
    ],
  ])('announces %s to a passenger', async (_event, ride, expectedTitle) => {
    const { server, listTitles } = await renderInBackground(buildRide());

    await server.updateRide(ride);

    await waitFor(() => expect(listTitles()).toEqual([expectedTitle]));
  });

  it('announces a cancellation to a driver', async () => {
    const app = await renderDriverApp({ ride: buildAssignedRide() });
    const { server, listTitles } = await moveToBackground(app);

    await server.updateRide(buildCancelledRide({ version: 3, cancelledBy: 'passenger' }));

    await waitFor(() => expect(listTitles()).toEqual(['Your ride was cancelled']));
  });

  it('announces a safety check without a timer, which Android pauses', async () => {
    const { server, listTitles } = await renderInBackground(buildAssignedRide());
    server.setReply(
      'GET /safety',
      buildSafetyState({ sosRideId: 'ride-1', check: buildSafetyCheck() }),
    );

    await server.emit({ type: 'data.changed', topic: 'safety' });

    expect(listTitles()).toEqual(['Are you okay?']);
  });

  it('shows no notification in the foreground', async () => {
    const { server, device } = await renderApp({ ride: buildRide() });

    await server.updateRide(buildAssignedRide());

    await screen.findByText('Lakshmi Devi');
    expect(device.notifications.listNotifications()).toEqual([]);
  });
});
