import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildSafetyState, buildTime } from '../../support/factories';
import { failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { renderTrip, updateSafetyState } from '../../support/sos';
import { advanceTime } from '../../support/timers';

const ANSWER_ROUTE = 'POST /rides/ride-1/safety-checks/okay';

function buildCheck(overrides) {
  return {
    id: 'check-1',
    rideId: 'ride-1',
    trigger: 'long_stop',
    createdAt: buildTime(),
    expiresAt: buildTime(180),
    ...overrides,
  };
}

function renderCheck(overrides) {
  return renderTrip({ safetyState: { check: buildCheck(overrides) } });
}

async function receiveCheckOverSheet() {
  const { server } = await renderTrip();
  await pressButton('Cancel ride');
  await updateSafetyState(server, { sosRideId: 'ride-1', check: buildCheck() });
  await screen.findByText('Are you okay?');
}

describe('a safety check', () => {
  it.each([
    ['long_stop', 'Are you okay?'],
    ['reached_safely', 'Reached safely?'],
  ])('with trigger %s asks "%s"', async (trigger, title) => {
    await renderCheck({ trigger });

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('closes once her answer is saved', async () => {
    const { server } = await renderCheck();
    server.setReply(ANSWER_ROUTE, () => server.setReply('GET /safety', buildSafetyState()));

    await pressButton('Yes, I’m okay');

    await waitFor(() => expect(screen.queryByText('Are you okay?')).toBeNull());
  });

  it('shows an error when her answer is not saved', async () => {
    const { server } = await renderCheck();
    server.setReply(ANSWER_ROUTE, failConnection);

    await pressButton('Yes, I’m okay');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
  });

  it('hides a sheet that was open', async () => {
    await receiveCheckOverSheet();

    expect(screen.queryByText('Cancel this trip?', { includeHiddenElements: true })).toBeNull();
  });

  it('restores the hidden sheet once it is dismissed', async () => {
    await receiveCheckOverSheet();

    await pressButton('Close');

    expect(screen.getByText('Cancel this trip?')).toBeOnTheScreen();
  });

  it('returns 30 seconds after it is dismissed', async () => {
    await renderCheck();
    await pressButton('Close');

    await advanceTime(30_000);

    expect(screen.getByText('Are you okay?')).toBeOnTheScreen();
  });

  it('raises SOS in one press', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderCheck();

    await pressButton('I need help now');

    expect(openUrl).toHaveBeenCalledWith('tel:112');
    expect(await screen.findByText('Waiting for someone to see it')).toBeOnTheScreen();
  });

  it('says after its deadline that the safety team is alerted', async () => {
    await renderCheck({ createdAt: buildTime(-200), expiresAt: buildTime(-20) });

    expect(await screen.findByText(/We didn’t hear from you/)).toBeOnTheScreen();
  });
});
