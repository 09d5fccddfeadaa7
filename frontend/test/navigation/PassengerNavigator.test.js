import { screen } from '@testing-library/react-native';

import {
  buildAssignedRide,
  buildCancelledRide,
  buildCompletedRide,
  buildRide,
  buildStartedRide,
} from '../support/factories/index';
import { renderApp } from '../support/renderApp';

describe('PassengerNavigator', () => {
  it.each([
    ['requested', buildRide(), 'Finding your driver'],
    ['arriving', buildAssignedRide(), 'Lakshmi is 6 min away'],
    ['arrived', buildAssignedRide({ status: 'arrived' }), 'Lakshmi has arrived'],
    ['in_trip', buildStartedRide(), '15 min'],
    ['completed', buildCompletedRide(), 'You’ve arrived'],
  ])('opens the screen for status=%s after a restart', async (_status, ride, expectedHeading) => {
    await renderApp({ ride });

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('returns to Home when the ride is cancelled from another phone', async () => {
    const { server } = await renderApp({ ride: buildAssignedRide() });

    await server.updateRide(buildCancelledRide());

    expect(await screen.findByText('Ride cancelled. You haven’t been charged.')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('plays a haptic when a driver accepts', async () => {
    const { server, device } = await renderApp({ ride: buildRide() });

    await server.updateRide(buildAssignedRide());
    await screen.findByText('Lakshmi is 6 min away');

    expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('plays no haptic for the ride found at launch', async () => {
    const { device } = await renderApp({ ride: buildAssignedRide() });

    await screen.findByText('Lakshmi is 6 min away');

    expect(device.haptics.playSuccess).not.toHaveBeenCalled();
  });
});
