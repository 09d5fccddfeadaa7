import { screen } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import { buildAssignedRide, buildStartedRide, buildTime } from '../../support/factories/index';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { enterText, pressButton } from '../../support/interactions';
import { advancePastPressGuard } from '../../support/timers';

const START_ROUTE = 'POST /rides/ride-1/start';

function renderAtPickup({ reply, codeLockedUntil = null } = {}) {
  return renderDriverApp({
    ride: buildAssignedRide({ status: 'arrived', code: undefined, codeLockedUntil }),
    replies: { [START_ROUTE]: reply },
  });
}

async function submitCode(code) {
  await enterText('Ride code', code);
  await pressButton('Start trip');
}

describe('ride code', () => {
  it('disables Start trip until four digits are typed', async () => {
    await renderAtPickup();

    await enterText('Ride code', '482');
    await advancePastPressGuard();

    expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  });

  it.each(['4821', '48 21', '೪೮೨೧'])('starts the trip with the code typed as %s', async (code) => {
    const { server } = await renderAtPickup({ reply: buildStartedRide() });

    await submitCode(code);

    expect(await screen.findByRole('button', { name: 'End trip' })).toBeOnTheScreen();
    expect(server.getRequests(START_ROUTE)).toMatchObject([{ body: { code: '4821' } }]);
  });

  it('clears a wrong code and shows the attempts left', async () => {
    await renderAtPickup({ reply: new ErrorReply(422, 'wrong_ride_code', { attemptsLeft: 4 }) });

    await submitCode('0000');

    expect(await screen.findByRole('alert', { name: /4 attempts left/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Ride code')).toHaveDisplayValue('');
  });

  it('keeps the code when the connection fails', async () => {
    await renderAtPickup({ reply: failConnection });

    await submitCode('4821');

    expect(await screen.findByRole('alert', { name: /We can’t reach Vahini/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Ride code')).toHaveDisplayValue('4821');
  });

  it('shows the time left when the server locks the code', async () => {
    await renderAtPickup({
      reply: new ErrorReply(429, 'ride_code_locked', { retryAt: buildTime(59) }),
    });

    await submitCode('0000');

    expect(await screen.findByRole('button', { name: /^Start trip, 0:\d\d$/ })).toBeDisabled();
  });

  it('is still locked after a restart', async () => {
    await renderAtPickup({ codeLockedUntil: buildTime(60) });

    expect(await screen.findByRole('alert', { name: /Too many wrong codes/ })).toBeOnTheScreen();
  });

  it('accepts a code again once the lock has ended', async () => {
    await renderAtPickup({ codeLockedUntil: buildTime(-1) });

    await enterText('Ride code', '4821');
    await advancePastPressGuard();

    expect(screen.getByRole('button', { name: 'Start trip' })).toBeEnabled();
  });
});
