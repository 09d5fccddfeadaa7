import { screen } from '@testing-library/react-native';

import { buildPage, buildWorkload } from '../../support/factories/index';
import {
  buildApplication,
  buildCheckIn,
  buildExpiringDocument,
} from '../../support/factories/operations';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { OPERATIONS_CHANGED, renderConsole } from '../../support/operations';
import { advancePastPressGuard } from '../../support/timers';

const DECISION_ROUTE = 'POST /ops/check-ins/check-in-1/decision';
const RENEWAL_APPROVAL_ROUTE = 'POST /ops/renewals/renewal-1/approval';
const RENEWAL_REJECTION_ROUTE = 'POST /ops/renewals/renewal-1/rejection';
const APPROVAL_ROUTE = 'POST /ops/drivers/driver-1/approval';

async function openQueue(name, replies) {
  const server = await renderConsole(replies);
  await pressByRole('tab', /Drivers/);
  await pressByRole('radio', name);
  return server;
}

function openSelfies(checkIn = buildCheckIn(), decisionReply = null) {
  return openQueue('Selfies', {
    'GET /ops/check-ins': buildPage([checkIn]),
    [DECISION_ROUTE]: decisionReply,
  });
}

function openExpiring(overrides) {
  return openQueue('Expiring', {
    'GET /ops/expiring-documents': buildPage([buildExpiringDocument(overrides)]),
    [RENEWAL_APPROVAL_ROUTE]: null,
    [RENEWAL_REJECTION_ROUTE]: null,
  });
}

async function openRenewal() {
  const server = await openExpiring();
  await pressButton('Review renewal');
  return server;
}

async function openApplication(application = buildApplication()) {
  const server = await openQueue('Applications', {
    'GET /ops/drivers': buildPage([application]),
    'GET /ops/drivers/driver-1': application,
    [APPROVAL_ROUTE]: application,
  });
  await pressButton(/Shobha Naik/);
  return server;
}

describe('the Drivers tab', () => {
  it('counts applications, selfies and renewals in its badge', async () => {
    const workload = buildWorkload({
      pendingDriverCount: 1,
      pendingCheckInCount: 2,
      pendingRenewalCount: 4,
    });

    await renderConsole({ 'GET /ops/workload': workload });

    expect(await screen.findByRole('tab', { name: 'Drivers, 7 waiting' })).toBeOnTheScreen();
  });
});

describe('CheckInQueue', () => {
  it.each([
    ['Same person', true, 'Shobha Naik’s selfie is confirmed.'],
    ['Not her', false, 'Shobha Naik is offline until her alert is resolved.'],
  ])('sends the decision "%s" in one press', async (label, matches, toast) => {
    const server = await openSelfies();

    await pressButton(label);

    await screen.findByText(toast);
    expect(server.getRequests(DECISION_ROUTE)[0].body).toEqual({ matches });
  });

  it('disables the opposite decision until the list is refetched', async () => {
    await openSelfies();

    await pressButton('Same person');

    expect(
      await screen.findByRole('button', { name: 'Not her', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('allows a retry after a failed decision', async () => {
    const server = await openSelfies(buildCheckIn(), failConnection);
    await pressButton('Same person');
    server.setReply(DECISION_ROUTE, null);

    await pressButton('Same person');

    expect(await screen.findByText('Shobha Naik’s selfie is confirmed.')).toBeOnTheScreen();
  });

  it('guards the buttons of a card that moves up', async () => {
    const nextCheckIn = buildCheckIn({ id: 'check-in-2' });
    const server = await openQueue('Selfies', {
      'GET /ops/check-ins': buildPage([buildCheckIn(), nextCheckIn]),
    });
    await screen.findAllByText('Not her');
    await advancePastPressGuard();
    server.setReply('GET /ops/check-ins', buildPage([nextCheckIn]));

    await server.emit(OPERATIONS_CHANGED);

    expect(await screen.findByRole('button', { name: 'Not her' })).toBeDisabled();
  });

  it('marks a driver who is on a ride', async () => {
    await openSelfies(buildCheckIn({ isOnRide: true }));

    expect(await screen.findByText('On a ride')).toBeOnTheScreen();
  });
});

describe('ExpiringQueue', () => {
  it('shows the date of an expired document', async () => {
    await openExpiring();

    expect(await screen.findByText('Was valid until 4 January 2026')).toBeOnTheScreen();
  });

  it('offers no review without a renewal', async () => {
    await openExpiring({ renewal: null });

    await screen.findByText('No renewal waiting');
    expect(screen.queryByRole('button', { name: 'Review renewal' })).toBeNull();
  });
});

describe('RenewalReviewScreen', () => {
  it('approves with the new date', async () => {
    const server = await openRenewal();
    await enterText('New valid-until date', '4/3/2041');

    await pressButton('Approve');

    await screen.findByText('Shobha Naik’s renewal is approved.');
    expect(server.getRequests(RENEWAL_APPROVAL_ROUTE)[0].body).toEqual({
      validUntil: '2041-03-04',
    });
  });

  it('says that nothing was saved after another decision', async () => {
    const server = await openRenewal();
    server.setReply(RENEWAL_APPROVAL_ROUTE, new ErrorReply(409, 'wrong_state'));
    await enterText('New valid-until date', '4/3/2041');

    await pressButton('Approve');

    expect(await screen.findByText(/so nothing was saved/)).toBeOnTheScreen();
  });

  it('requires the new date', async () => {
    await openRenewal();

    await pressButton('Approve');

    expect(screen.getByText('Enter the date on the new document.')).toBeOnTheScreen();
  });

  it('rejects with a reason', async () => {
    const server = await openRenewal();
    await pressButton('Reject');
    await enterText('Reason', 'The date is cut off.');

    await pressButton('Reject renewal');

    await screen.findByText('Shobha Naik has been told what to send again.');
    expect(server.getRequests(RENEWAL_REJECTION_ROUTE)[0].body).toEqual({
      reason: 'The date is cut off.',
    });
  });
});

describe('the dates of DriverReviewScreen', () => {
  it('shows a typed date with the name of its month', async () => {
    await openApplication();

    await enterText('Licence valid until', '04/03/41');

    expect(screen.getByText('4 March 2041')).toBeOnTheScreen();
  });

  it('records a date for an approved driver', async () => {
    const server = await openApplication(buildApplication({ verification: 'approved' }));
    await enterText('Licence valid until', '04/03/41');

    await pressButton('Save dates');

    await screen.findByText('Shobha Naik’s dates are saved.');
    expect(server.getRequests(APPROVAL_ROUTE)[0].body.licenceValidUntil).toBe('2041-03-04');
  });

  it('shows each missing date of an approved driver as not recorded', async () => {
    await openApplication(buildApplication({ verification: 'approved' }));

    expect(await screen.findAllByText('Not recorded')).toHaveLength(3);
  });
});
