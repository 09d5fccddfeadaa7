import { screen, waitFor } from '@testing-library/react-native';

import { allowViolations } from '../../contract/recordedViolations';
import { buildCancelledRide, buildPage, buildTime, buildUser } from '../../support/factories/index';
import { buildNotice, buildNoticeRide } from '../../support/factories/messages';
import { buildScheduledRide } from '../../support/factories/scheduling';
import { buildAnsweredTicket } from '../../support/factories/tickets';
import { createFakeServer } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const READ_ROUTE = 'POST /notices/read';

function buildInboxNotice(overrides) {
  return buildNotice({ kind: 'ticket_replied', createdAt: '2026-01-11T15:00:00Z', ...overrides });
}

async function renderInbox(notice, user) {
  const server = createFakeServer();
  server.setRide(buildCancelledRide());
  server.setReply('GET /tickets/ticket-1', buildAnsweredTicket('We found your bag.'));
  server.setReply('GET /notices', buildPage([notice]));
  server.setReply(READ_ROUTE, null);
  await renderApp({ server, user });
  await pressByRole('tab', 'Support');
  await pressButton('Inbox');
  return server;
}

describe('InboxBell', () => {
  it('announces a notice as it arrives', async () => {
    const { server } = await renderApp();
    await pressByRole('tab', 'Support');
    server.setReply('GET /notices/unread-count', { unreadCount: 1 });

    await server.emit({ type: 'data.changed', topic: 'notices' });

    expect(await screen.findByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });
});

describe('InboxScreen', () => {
  it('names the person and the ride of a notice', async () => {
    await renderInbox(buildInboxNotice({ personName: 'Lakshmi Devi', ride: buildNoticeRide() }));

    expect(await screen.findByText('Lakshmi Devi · Indiranagar to Koramangala')).toBeOnTheScreen();
  });

  it('shows that operations ended a trip', async () => {
    const ride = buildNoticeRide({ isCompletedByOperations: true });
    await renderInbox(buildInboxNotice({ kind: 'ride_completed', amount: 125, ride }));

    expect(
      await screen.findByText('The Vahini team ended this trip. The total was ₹125.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['document_expiring', 'licence', 'Driving licence expires soon'],
    ['document_expired', 'insurance', 'Vehicle insurance has expired'],
    ['renewal_approved', 'police_check', 'Police check renewed'],
    ['renewal_rejected', 'licence', 'Driving licence renewal wasn’t approved'],
    ['selfie_mismatch', null, 'Your selfie didn’t match'],
  ])('shows the title of %s with reason %s', async (kind, reason, expectedTitle) => {
    await renderInbox(buildInboxNotice({ kind, reason }));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('marks the notices as read up to the newest one shown', async () => {
    const server = await renderInbox(buildInboxNotice());

    await waitFor(() => expect(server.getRequests(READ_ROUTE)).toHaveLength(1));

    expect(server.getRequests(READ_ROUTE)[0].body).toEqual({ until: '2026-01-11T15:00:00Z' });
  });

  it.each([
    ['is unread', null, /^Unread, New reply/],
    ['became read during this visit', buildTime(3600), /^Unread, New reply/],
    ['was read earlier', buildTime(-3600), /^New reply/],
  ])('labels a notice that %s', async (_description, readAt, expectedLabel) => {
    await renderInbox(buildInboxNotice({ readAt }));

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    [{ kind: 'fee_charged', amount: 30 }, '₹30 will be added to your next ride.'],
    [{ kind: 'account_suspended', reason: 'Abuse of a driver' }, 'Abuse of a driver'],
  ])('describes the notice %j', async (fields, expectedText) => {
    await renderInbox(buildInboxNotice(fields));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the ticket of a notice', async () => {
    await renderInbox(buildInboxNotice({ ticketId: 'ticket-1' }));

    await pressButton(/New reply/);

    expect(await screen.findByText('We found your bag.')).toBeOnTheScreen();
  });

  it('asks for an update for a kind that a newer server has added', async () => {
    allowViolations('GET /notices reply/items/0/kind');

    await renderInbox(buildInboxNotice({ kind: 'future_kind' }));

    expect(await screen.findByText('Update the app to read this message.')).toBeOnTheScreen();
  });

  it('opens the ride of a notice', async () => {
    await renderInbox(buildInboxNotice({ kind: 'ride_cancelled', rideId: 'ride-1' }));

    await pressButton(/Ride cancelled/);

    expect(await screen.findByText('You cancelled this ride.')).toBeOnTheScreen();
  });
});

describe('notices about payments and missed offers', () => {
  it('describes a negative settlement as received from the driver', async () => {
    await renderInbox(buildInboxNotice({ kind: 'settlement_recorded', amount: -8, reason: 'R7' }));

    expect(
      await screen.findByText('We recorded ₹8 received from you. Reference R7.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['payment_failed', null, 'Your ₹125 UPI payment didn’t go through.'],
    ['payment_recorded', null, 'We recorded your payment of ₹125.'],
    ['refund_due', null, 'We owe you ₹125. We’ll tell you when it’s sent.'],
    ['refund_sent', null, 'We sent you ₹125.'],
    ['refund_sent', 'UTR42', 'We sent you ₹125. Bank reference UTR42.'],
    ['fare_reduced', 'Detour', 'We lowered this trip’s fare by ₹125. Reason: Detour'],
    ['settlement_recorded', 'UTR42', 'We recorded ₹125 paid to you. Reference UTR42.'],
    ['fee_upheld', null, 'We reviewed your dispute, and the ₹125 fee stands.'],
    ['fare_credited', null, 'An unpaid trip was paid. Your ₹125 fare was added to your earnings.'],
    ['credit_reversed', null, '₹125 was waived and taken out of your earnings.'],
    ['fee_dropped', null, '₹125 was waived, so it won’t be added to your earnings.'],
    [
      'offers_missed',
      null,
      'Three requests in a row went unanswered. Go online when you’re ready.',
    ],
  ])('describes %s with reason %s', async (kind, reason, expectedText) => {
    await renderInbox(buildInboxNotice({ kind, reason, amount: 125 }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens Fees from an upheld fee', async () => {
    await renderInbox(buildInboxNotice({ kind: 'fee_upheld', amount: 30, rideId: 'ride-1' }));

    await pressButton(/Dispute decided/);

    expect(await screen.findByRole('heading', { name: 'Fees' })).toBeOnTheScreen();
  });

  it('opens Home from missed offers', async () => {
    await renderInbox(buildInboxNotice({ kind: 'offers_missed' }));

    await pressButton(/You were taken offline/);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('notices about scheduled rides', () => {
  const scheduledFields = { scheduledRideId: 'scheduled-1', pickupAt: '2026-01-13T03:00:00Z' };

  it('names the driver and the booked time', async () => {
    await renderInbox(
      buildInboxNotice({ kind: 'schedule_reserved', personName: 'Lakshmi', ...scheduledFields }),
    );

    expect(await screen.findByText('Lakshmi · Pickup: Tue 13 Jan, 8:30 am')).toBeOnTheScreen();
  });

  it('opens the scheduled ride for a passenger', async () => {
    const server = await renderInbox(
      buildInboxNotice({ kind: 'schedule_withdrawn', ...scheduledFields }),
    );
    server.setReply('GET /scheduled-rides/scheduled-1', buildScheduledRide());

    await pressButton(/Your driver can’t make it/);

    expect(await screen.findByText('Looking for a driver')).toBeOnTheScreen();
  });

  it('opens Home for a driver who is reminded to go online', async () => {
    await renderInbox(
      buildInboxNotice({ kind: 'reservation_reminder', ...scheduledFields }),
      buildUser({ role: 'driver' }),
    );

    await pressButton(/Your reserved ride is coming up/);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
