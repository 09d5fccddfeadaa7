import { screen } from '@testing-library/react-native';

import {
  buildAssignedRide,
  buildCancelledRide,
  buildCompletedRide,
  buildPage,
} from '../../support/factories/index';
import { pressButton, pressByRole } from '../../support/interactions';
import { renderConsole } from '../../support/operations';

async function openRide(ride) {
  await renderConsole({
    'GET /ops/rides': buildPage([buildAssignedRide()]),
    'GET /rides/ride-1': ride,
  });
  await pressByRole('tab', /Rides/);
  await pressButton('Open ride');
  await screen.findByText('Estimated fare');
}

describe('RideDetailScreen for operations', () => {
  it('shows the status', async () => {
    await openRide(buildCompletedRide());

    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  it('shows the estimate of an active ride', async () => {
    await openRide(buildAssignedRide({ estimatedFare: 140 }));

    expect(screen.getByText('₹140')).toBeOnTheScreen();
  });

  it('shows when the vehicle was last seen', async () => {
    await openRide(buildAssignedRide());

    expect(screen.getByText(/^Last seen \d/)).toBeOnTheScreen();
  });

  it('shows the bank reference', async () => {
    await openRide(buildCompletedRide({ bankReference: '401122334455' }));

    expect(screen.getByText('401122334455')).toBeOnTheScreen();
  });

  it('shows a confidential cancellation cause', async () => {
    await openRide(buildCancelledRide({ cancelCause: 'felt_unsafe' }));

    expect(screen.getByText('Felt unsafe')).toBeOnTheScreen();
  });
});
