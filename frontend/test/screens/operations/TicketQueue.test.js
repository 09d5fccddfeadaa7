import { screen } from '@testing-library/react-native';

import { buildCancelledRide, buildPage } from '../../support/factories/index';
import { buildAccount } from '../../support/factories/operations';
import { buildFee, buildFeeDetail } from '../../support/factories/payments';
import { buildAnsweredTicket, buildTicket, summarizeTicket } from '../../support/factories/tickets';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { OPERATIONS_CHANGED, renderConsole } from '../../support/operations';

async function renderTicketQueue(replies) {
  const ticketsByStatus = { open: [summarizeTicket(buildTicket())], closed: [] };
  const server = await renderConsole({
    'GET /tickets': ({ params }) => buildPage(ticketsByStatus[params.status]),
    'GET /tickets/ticket-1': buildTicket(),
    ...replies,
  });
  await pressByRole('tab', /Support/);
  return server;
}

function setActionReply(server, action, updatedTicket) {
  server.setReply(`POST /tickets/ticket-1/${action}`, () => {
    server.setReply('GET /tickets/ticket-1', updatedTicket);
    return updatedTicket;
  });
}

function renderDeletedOwnerQueue() {
  const ticket = buildTicket({ user: { ...buildTicket().user, status: 'deleted' } });
  return renderTicketQueue({
    'GET /tickets': buildPage([summarizeTicket(ticket)]),
    'GET /tickets/ticket-1': ticket,
  });
}

describe('TicketQueue', () => {
  it('filters the tickets by status', async () => {
    await renderTicketQueue();

    await pressButton('Closed');

    expect(await screen.findByText('No closed tickets')).toBeOnTheScreen();
  });

  it('adds the operator’s reply to the thread', async () => {
    const server = await renderTicketQueue();
    setActionReply(server, 'messages', buildAnsweredTicket('We found your bag.'));
    await pressButton(/Ananya Rao/);
    await enterText('Reply', 'We found your bag.');

    await pressButton('Send');

    expect(await screen.findByText('We found your bag.')).toBeOnTheScreen();
  });

  it('navigates from a dispute to the waiver of its fee', async () => {
    const fee = buildFee({ disputeTicketId: 'ticket-1' });
    await renderTicketQueue({
      'GET /tickets/ticket-1': buildTicket({ rideId: 'ride-1' }),
      'GET /rides/ride-1': buildCancelledRide({ fee }),
      'GET /ops/users/user-1': buildAccount(),
      'GET /ops/users/user-1/fees': buildPage([buildFeeDetail(fee)]),
    });
    await pressButton(/Ananya Rao/);

    await pressButton(/She disputes a ₹30 fee/);

    expect(await screen.findByRole('button', { name: 'Waive fee' })).toBeOnTheScreen();
  });

  it.each([
    [true, /Closing it upholds the ₹30 fee/],
    [false, /who can reopen it by replying/],
  ])('explains the closure of a dispute with isHeld=%s', async (isHeld, expectedMessage) => {
    await renderTicketQueue({
      'GET /tickets/ticket-1': buildTicket({ rideId: 'ride-1' }),
      'GET /rides/ride-1': buildCancelledRide({
        fee: buildFee({ disputeTicketId: 'ticket-1', isHeld }),
      }),
    });
    await pressButton(/Ananya Rao/);
    await screen.findByText(/She disputes/);

    await pressButton('Close ticket');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('updates the disputed fee when another operator waives it', async () => {
    const buildRide = (fee) =>
      buildCancelledRide({ fee: buildFee({ disputeTicketId: 'ticket-1', ...fee }) });
    const server = await renderTicketQueue({
      'GET /tickets/ticket-1': buildTicket({ rideId: 'ride-1' }),
      'GET /rides/ride-1': buildRide({ isHeld: true }),
    });
    await pressButton(/Ananya Rao/);
    await screen.findByText(/She disputes/);
    server.setReply('GET /rides/ride-1', buildRide({ status: 'waived' }));

    await server.emit(OPERATIONS_CHANGED);

    expect(await screen.findByText(/Waived/)).toBeOnTheScreen();
  });

  it('marks the ticket of a deleted account', async () => {
    await renderDeletedOwnerQueue();

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  });

  it('offers no reply to a deleted account', async () => {
    await renderDeletedOwnerQueue();

    await pressButton(/Ananya Rao/);

    await screen.findByText(/a reply can’t reach anyone/);
    expect(screen.queryByLabelText('Reply')).not.toBeOnTheScreen();
  });

  it('keeps a typed reply when another operator closes the ticket', async () => {
    const server = await renderTicketQueue();
    await pressButton(/Ananya Rao/);
    await enterText('Reply', 'We found your bag.');
    server.setReply('GET /tickets/ticket-1', buildTicket({ status: 'closed' }));

    await server.emit({ type: 'data.changed', topic: 'tickets' });

    await screen.findByText('This ticket is closed.');
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('We found your bag.');
  });

  it('closes a ticket after confirmation', async () => {
    const server = await renderTicketQueue();
    setActionReply(server, 'closure', buildTicket({ status: 'closed' }));
    await pressButton(/Ananya Rao/);
    await pressButton('Close ticket');

    await pressButton('Yes, close it');

    expect(await screen.findByText('This ticket is closed.')).toBeOnTheScreen();
  });
});
