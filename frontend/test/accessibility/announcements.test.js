import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { showToast } from '../../src/stores/toastStore';
import {
  buildAssignedRide,
  buildCompletedRide,
  buildRide,
  buildStartedRide,
  buildTime,
  PICKUP,
} from '../support/factories/index';
import { renderApp } from '../support/renderApp';

const { announceForAccessibility } = AccessibilityInfo;

async function renderRide(ride) {
  const { server } = await renderApp({ ride });
  await server.waitForSocket();
  announceForAccessibility.mockClear();
  return server;
}

describe('the screen reader', () => {
  it.each([
    ['a match', buildAssignedRide(), 'Lakshmi is on her way. Maruti Swift, KA 01 AB 1234'],
    [
      'a match with the vehicle colour',
      buildAssignedRide({ driver: { ...buildAssignedRide().driver, vehicleColour: 'red' } }),
      'Lakshmi is on her way. Red Maruti Swift, KA 01 AB 1234',
    ],
    [
      'an arrival',
      buildAssignedRide({ status: 'arrived' }),
      'Lakshmi has arrived. Check that the plate is KA 01 AB 1234 before you get in.',
    ],
    ['the start of the trip', buildStartedRide(), 'Your trip has started'],
    ['the end of the trip', buildCompletedRide(), 'You’ve arrived'],
  ])('announces %s', async (_event, ride, expectedMessage) => {
    const server = await renderRide(buildRide());

    await server.updateRide(ride);

    await waitFor(() => expect(announceForAccessibility).toHaveBeenCalledWith(expectedMessage));
  });

  it('announces nothing for a driver ping', async () => {
    const server = await renderRide(buildAssignedRide());

    await server.emit({
      type: 'driver.ping',
      rideId: 'ride-1',
      lat: PICKUP.lat,
      lng: PICKUP.lng,
      heading: null,
      at: buildTime(5),
    });

    expect(announceForAccessibility).not.toHaveBeenCalled();
  });

  it('announces a toast on iOS only, since Android reads its live region', async () => {
    await renderRide(buildRide());

    act(() => showToast({ message: 'Saved' }));

    expect(screen.getByRole('alert', { name: 'Saved' })).toHaveProp('aria-live', 'polite');
    expect(announceForAccessibility.mock.calls).toEqual(
      Platform.select({ ios: [['Saved']], android: [] }),
    );
  });
});
