import { render, screen } from '@testing-library/react-native';

import { DriverCard } from '../../../../src/components/ride/DriverCard';
import { buildAssignedRide, buildStartedRide } from '../../../support/factories/index';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const VERIFIED_BADGE = /Verified woman driver/;
const CHECK_IN_TIME = new Date(2026, 0, 11, 8, 47).toISOString();
const CHECKS = {
  approvedAt: new Date(2025, 2, 12, 12).toISOString(),
  licenceValidUntil: '2031-08-14',
  insuranceValidUntil: null,
  policeCheckValidUntil: null,
};

async function renderRide(driverFields, buildRide = buildAssignedRide) {
  await renderApp({ ride: buildRide({ driver: { ...buildRide().driver, ...driverFields } }) });
  await screen.findByText('Lakshmi Devi');
}

async function openChecks(driverFields, buildRide) {
  await renderRide(driverFields, buildRide);
  await pressButton(VERIFIED_BADGE);
  await screen.findByText('What we checked');
}

describe('the driver card', () => {
  it('shows only the time of a check-in that operations has not confirmed', async () => {
    await renderRide({ checkIn: { at: CHECK_IN_TIME, isConfirmed: false } });

    expect(screen.getByText('Checked in Sun 11 Jan, 8:47 am')).toBeOnTheScreen();
  });

  it('marks a check-in that operations has confirmed', async () => {
    await renderRide({ checkIn: { at: CHECK_IN_TIME, isConfirmed: true } });

    expect(screen.getByText('Checked in Sun 11 Jan, 8:47 am · confirmed')).toBeOnTheScreen();
  });

  it('omits the date of a check-in from today', async () => {
    const at = new Date(new Date().setHours(0, 0)).toISOString();
    await renderRide({ checkIn: { at, isConfirmed: false } });

    expect(screen.getByText('Checked in 12:00 am')).toBeOnTheScreen();
  });

  it('shows no check-in for a driver without one', async () => {
    await renderRide({ checkIn: null });

    expect(screen.queryByText(/Checked in/)).not.toBeOnTheScreen();
  });

  it('renders a cached driver without checkIn, checks and vehicleColour', () => {
    const { checkIn, checks, vehicleColour, ...cachedDriver } = buildAssignedRide().driver;

    render(<DriverCard driver={cachedDriver} rideType="mini" />);

    expect(screen.getByText('Maruti Swift · Mini')).toBeOnTheScreen();
  });
});

describe('the vehicle colour', () => {
  it('precedes the model before the pickup', async () => {
    await renderRide({ vehicleColour: 'red' });

    expect(screen.getByText('Red Maruti Swift · Mini')).toBeOnTheScreen();
  });

  it('precedes the model during the trip', async () => {
    await renderRide({ vehicleColour: 'red' }, buildStartedRide);

    expect(screen.getByText('Red Maruti Swift')).toBeOnTheScreen();
  });

  it('is omitted when it is "other"', async () => {
    await renderRide({ vehicleColour: 'other' });

    expect(screen.getByText('Maruti Swift · Mini')).toBeOnTheScreen();
  });
});

describe('the checks sheet', () => {
  it('shows the recorded dates', async () => {
    await openChecks({ checks: CHECKS });

    expect(screen.getByText('Approved on 12 Mar 2025')).toBeOnTheScreen();
    expect(screen.getByText('Valid until 14 Aug 2031')).toBeOnTheScreen();
  });

  it('omits a check without a recorded date', async () => {
    await openChecks({ checks: CHECKS });

    expect(screen.queryByText('Police check')).not.toBeOnTheScreen();
  });

  it('says that operations has not confirmed the selfie', async () => {
    await openChecks({ checkIn: { at: CHECK_IN_TIME, isConfirmed: false } });

    expect(
      screen.getByText('Taken Sun 11 Jan, 8:47 am. Our team hasn’t confirmed it.'),
    ).toBeOnTheScreen();
  });

  it('opens during the trip', async () => {
    await openChecks({ checks: CHECKS }, buildStartedRide);

    expect(screen.getByText('Driving licence')).toBeOnTheScreen();
  });
});
