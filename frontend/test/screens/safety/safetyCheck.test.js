import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildSafetyCheck,
  buildSafetyState,
  buildSos,
  buildTime,
} from '../../support/factories/index';
import { failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { raiseSos, renderTrip, SOS_ROUTE, updateSafetyState } from '../../support/sos';
import { advanceTime } from '../../support/timers';

const ANSWER_ROUTE = 'POST /rides/ride-1/safety-checks/okay';

function renderCheck(overrides) {
  return renderTrip({ safetyState: { check: buildSafetyCheck(overrides) } });
}

async function receiveCheckOverSheet() {
  const { server } = await renderTrip();
  await pressButton('Cancel ride');
  await updateSafetyState(server, { sosRideId: 'ride-1', check: buildSafetyCheck() });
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

  it('closes once the answer is saved', async () => {
    const { server } = await renderCheck();
    server.setReply(ANSWER_ROUTE, () => server.setReply('GET /safety', buildSafetyState()));

    await pressButton('Yes, I’m okay');

    await waitFor(() => expect(screen.queryByText('Are you okay?')).toBeNull());
  });

  it('sends the checkId of the shown question', async () => {
    const { server } = await renderCheck({ id: 'check-7' });

    await pressButton('Yes, I’m okay');

    expect(server.getRequests(ANSWER_ROUTE)[0].body).toEqual({ checkId: 'check-7' });
  });

  it('is followed by the next pending question', async () => {
    const { server } = await renderCheck({ trigger: 'trip_cancelled' });
    const check = buildSafetyCheck({ id: 'check-2', trigger: 'reached_safely' });
    server.setReply(ANSWER_ROUTE, () =>
      server.setReply('GET /safety', buildSafetyState({ check })),
    );

    await pressButton('Yes, I’m okay');

    expect(await screen.findByRole('heading', { name: 'Reached safely?' })).toBeOnTheScreen();
  });

  it('shows an error when the answer is not saved', async () => {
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

  it('reopens 30 seconds after it is dismissed', async () => {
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

  it('sends a new SOS request while an SOS is open', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const { server } = await renderTrip();
    await raiseSos();
    await pressButton('Back');
    await advanceTime(1000);
    await updateSafetyState(server, { sos: buildSos(), check: buildSafetyCheck() });

    await pressButton('I need help now');

    await waitFor(() => expect(server.getRequests(SOS_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = server.getRequests(SOS_ROUTE);
    expect(secondRequest.body.raisedAt).not.toBe(firstRequest.body.raisedAt);
  });

  it('shows after its deadline that the safety team is alerted', async () => {
    await renderCheck({ createdAt: buildTime(-200), expiresAt: buildTime(-20) });

    expect(await screen.findByText(/We didn’t hear from you/)).toBeOnTheScreen();
  });
});
