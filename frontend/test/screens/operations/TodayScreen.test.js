import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { buildAssignedRide, buildPage } from '../../support/factories/index';
import {
  buildFleetDriver,
  buildHours,
  buildSearch,
  buildToday,
} from '../../support/factories/today';
import { failConnection } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';
import { renderConsole } from '../../support/operations';

// PhoneMap renders no marker until its native view is ready.
const device = {
  MapView: ({ markers }) => markers.map(({ id, view }) => <View key={id}>{view}</View>),
};

async function openToday({ today = buildToday(), drivers = [] } = {}) {
  const server = await renderConsole(
    {
      'GET /ops/today': today,
      'GET /ops/fleet': buildPage(drivers),
      'GET /rides/ride-1': buildAssignedRide(),
    },
    device,
  );
  await pressByRole('tab', 'Today');
  return server;
}

describe('TodayScreen', () => {
  it.each([
    [{ rideCount: 93 }, 'Rides completed: 93'],
    [{ takings: 16480 }, 'Takings: ₹16,480'],
    [{ servedShare: 0.887 }, 'Requests served: 89%'],
    [{ servedShare: 0 }, 'Requests served: 0%'],
    [{ servedShare: null }, 'Requests served: –'],
    [{ medianWaitS: 370 }, 'Median wait: 6 min'],
    [{ hours: buildHours({ 18: [11, 7] }) }, '6 pm – 7 pm: 11 served, 7 unserved'],
  ])('labels figure %#', async (overrides, expectedLabel) => {
    await openToday({ today: buildToday(overrides) });

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('lists unserved requests by area and hour', async () => {
    await openToday({ today: buildToday({ unserved: [{ area: 'Hebbal', hour: 23, count: 4 }] }) });

    expect(await screen.findByText('Hebbal')).toBeOnTheScreen();
    expect(screen.getByText('11 pm – 12 am')).toBeOnTheScreen();
  });

  it('opens the ride of a search', async () => {
    const server = await openToday({ today: buildToday({ searches: [buildSearch()] }) });

    await pressButton(/Indiranagar/);

    expect(server.getRequests('GET /rides/ride-1')).toHaveLength(1);
  });

  it('lists a driver without a position, and offers no map', async () => {
    await openToday({ drivers: [buildFleetDriver({ state: 'silent', position: null })] });

    expect(await screen.findByRole('button', { name: /Lakshmi Narayan/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open the fleet map' })).toBeNull();
  });

  it('filters the fleet map by state', async () => {
    const silentDriver = buildFleetDriver({ id: 'user-2', name: 'Farah Khan', state: 'silent' });
    await openToday({ drivers: [buildFleetDriver(), silentDriver] });
    await pressButton('Open the fleet map');

    await pressButton('Silent · 1');

    expect(screen.getByText('Farah')).toBeOnTheScreen();
    expect(screen.queryByText('Lakshmi')).toBeNull();
  });

  it('does not request the audited fleet before the tab is opened', async () => {
    const server = await renderConsole({});

    await screen.findByRole('tab', { name: 'Today' });

    expect(server.getRequests('GET /ops/fleet')).toHaveLength(0);
  });

  it('loads on a retry after a failure', async () => {
    const server = await openToday({ today: failConnection });
    await screen.findByRole('button', { name: 'Try again' });
    server.setReply('GET /ops/today', buildToday());

    await pressButton('Try again');

    expect(await screen.findByText('No search is under way.')).toBeOnTheScreen();
  });
});
