import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildAssignedRide, buildPage } from '../../support/factories/index';
import { buildAnsweredTicket, buildTicket, summarizeTicket } from '../../support/factories/tickets';
import { createFakeServer, ErrorReply, failConnection } from '../../support/fakeServer';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const TICKET_ROUTE = 'GET /tickets/ticket-1';
const REPLY_ROUTE = 'POST /tickets/ticket-1/messages';

async function renderTicket(reply = buildTicket()) {
  const server = createFakeServer();
  server.setReply('GET /tickets', buildPage([summarizeTicket(buildTicket())]));
  server.setReply(TICKET_ROUTE, reply);
  await renderApp({ server });
  await pressByRole('tab', 'Support');
  await pressButton(/Trip issue/);
  return server;
}

describe('TicketScreen', () => {
  it('shows a reply from support as it arrives', async () => {
    const server = await renderTicket();
    await screen.findByLabelText('Reply');
    server.setReply(TICKET_ROUTE, buildAnsweredTicket('We found your bag.'));

    await server.emit({ type: 'data.changed', topic: 'tickets' });

    expect(await screen.findByText('We found your bag.')).toBeOnTheScreen();
  });

  it('reloads the thread on pull to refresh', async () => {
    const server = await renderTicket();
    await screen.findByLabelText('Reply');
    server.setReply(TICKET_ROUTE, buildAnsweredTicket('We found your bag.'));

    await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect(await screen.findByText('We found your bag.')).toBeOnTheScreen();
  });

  it('clears the field once the reply is sent', async () => {
    const server = await renderTicket();
    server.setReply(REPLY_ROUTE, buildTicket());
    await enterText('Reply', 'It is blue.');

    await pressButton('Send');

    await waitFor(() => expect(screen.getByLabelText('Reply')).toHaveDisplayValue(''));
  });

  it('keeps the reply when sending fails', async () => {
    const server = await renderTicket();
    server.setReply(REPLY_ROUTE, failConnection);
    await enterText('Reply', 'It is blue.');

    await pressButton('Send');

    expect(await screen.findByRole('alert', { name: /We can’t reach Vahini/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('It is blue.');
  });

  it('suggests a new ticket when the thread is full', async () => {
    const server = await renderTicket();
    server.setReply(REPLY_ROUTE, new ErrorReply(409, 'limit_reached'));
    await enterText('Reply', 'It is blue.');

    await pressButton('Send');

    expect(
      await screen.findByRole('alert', { name: /Continue in a new ticket/ }),
    ).toBeOnTheScreen();
  });

  it('explains how to reopen a closed ticket', async () => {
    await renderTicket(buildTicket({ status: 'closed' }));

    expect(await screen.findByText('This ticket is closed. Reply to reopen it.')).toBeOnTheScreen();
  });

  it('loads the ticket on retry after a failure', async () => {
    const server = await renderTicket(failConnection);
    await screen.findByRole('button', { name: 'Try again' });
    server.setReply(TICKET_ROUTE, buildAnsweredTicket('We found your bag.'));

    await pressButton('Try again');

    expect(await screen.findByText('We found your bag.')).toBeOnTheScreen();
  });

  it('is replaced by a ride that starts', async () => {
    const server = await renderTicket();
    await screen.findByLabelText('Reply');

    await server.updateRide(buildAssignedRide());

    expect(await screen.findByText('Lakshmi Devi')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reply')).not.toBeOnTheScreen();
  });
});
