import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderDriverApp } from '../../support/driver';
import { buildAssignedRide, buildCancelledRide, PICKUP } from '../../support/factories/index';
import { failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';

const ARRIVE_ROUTE = 'POST /rides/ride-1/arrive';

describe('pickup', () => {
  it('opens the navigation app with the pickup coordinates', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderDriverApp({ ride: buildAssignedRide() });

    await pressButton('Navigate');

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('=12.9719,77.6412&'));
  });

  it('shows no distance when the driver is at the pickup', async () => {
    await renderDriverApp({ ride: buildAssignedRide(), location: PICKUP });

    expect(await screen.findByText('Pickup is nearby')).toBeOnTheScreen();
  });

  it('asks for the code after Arrived', async () => {
    await renderDriverApp({
      ride: buildAssignedRide(),
      replies: { [ARRIVE_ROUTE]: buildAssignedRide({ version: 3, status: 'arrived' }) },
    });

    await pressButton('Arrived');

    expect(await screen.findByText('Ask for her ride code')).toBeOnTheScreen();
  });

  it('shows the failure when Arrived is not delivered', async () => {
    await renderDriverApp({
      ride: buildAssignedRide(),
      replies: { [ARRIVE_ROUTE]: failConnection },
    });

    await pressButton('Arrived');

    expect(await screen.findByRole('alert', { name: /We can’t reach Vahini/ })).toBeOnTheScreen();
  });

  it('notifies the driver when the passenger cancels', async () => {
    const { server } = await renderDriverApp({ ride: buildAssignedRide() });

    await server.updateRide(buildCancelledRide());

    expect(await screen.findByText('Ananya cancelled the ride')).toBeOnTheScreen();
  });
});
