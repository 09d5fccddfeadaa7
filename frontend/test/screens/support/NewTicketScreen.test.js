import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildCancelledRide, buildPage } from '../../support/factories/index';
import { buildTicket, buildTicketMessage } from '../../support/factories/tickets';
import { createFakeServer, ErrorReply, timeOut } from '../../support/fakeServer';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const TEXT_LABEL = 'Tell us what happened';

async function renderWithPastRide() {
  const server = createFakeServer();
  server.setRide(buildCancelledRide());
  server.setReply('GET /rides', buildPage([buildCancelledRide()]));
  server.setReply('POST /tickets', buildTicket());
  server.setReply('GET /tickets/ticket-1', buildTicket());
  await renderApp({ server });
  return server;
}

async function renderNewTicket() {
  const server = await renderWithPastRide();
  await pressByRole('tab', 'Support');
  await pressButton('New ticket');
  return server;
}

async function submitPaymentTicket() {
  await pressByRole('radio', 'Payment');
  await enterText(TEXT_LABEL, 'I paid twice.');
  await pressButton('Send to support');
}

/** Fails the response to POST /tickets, and replies to the next ticket GET with `ticketReply`. */
function simulateLostResponse(server, ticketReply) {
  server.setReply('POST /tickets', ({ body }) => {
    server.setReply(`GET /tickets/${body.requestId}`, ticketReply);
    timeOut();
  });
}

describe('NewTicketScreen', () => {
  it('opens the thread of the new ticket', async () => {
    await renderNewTicket();

    await submitPaymentTicket();

    expect(await screen.findByText(/We have your message/)).toBeOnTheScreen();
  });

  it('sends the category, the text and the chosen ride', async () => {
    const server = await renderNewTicket();
    await pressButton('Choose a ride');
    await pressButton(/Forum Mall/);

    await submitPaymentTicket();

    expect(server.getRequests('POST /tickets')[0].body).toMatchObject({
      category: 'payment',
      text: 'I paid twice.',
      rideId: 'ride-1',
    });
  });

  it('links the ride whose detail opened the form', async () => {
    const server = await renderWithPastRide();
    await pressByRole('tab', 'Rides');
    await pressButton(/Forum Mall/);
    await pressButton('Get help with this ride');
    await enterText(TEXT_LABEL, 'Nobody came.');

    await pressButton('Send to support');

    expect(server.getRequests('POST /tickets')[0].body).toMatchObject({
      category: 'trip',
      rideId: 'ride-1',
    });
  });

  it('rejects a ticket without a category', async () => {
    const server = await renderNewTicket();
    await enterText(TEXT_LABEL, 'I paid twice.');

    await pressButton('Send to support');

    expect(screen.getByRole('alert', { name: 'Choose what it’s about.' })).toBeOnTheScreen();
    expect(server.getRequests('POST /tickets')).toEqual([]);
  });

  it('rejects a ticket without text', async () => {
    const server = await renderNewTicket();
    await pressByRole('radio', 'Payment');

    await pressButton('Send to support');

    expect(screen.getByRole('alert', { name: 'Write a message first.' })).toBeOnTheScreen();
    expect(server.getRequests('POST /tickets')).toEqual([]);
  });

  it('opens the stored ticket after a lost response', async () => {
    const server = await renderNewTicket();
    const messages = [buildTicketMessage({ text: 'I paid twice.' })];
    simulateLostResponse(server, buildTicket({ category: 'payment', messages }));

    await submitPaymentTicket();

    expect(await screen.findByText(/We have your message/)).toBeOnTheScreen();
  });

  it.each([
    ['is not found', new ErrorReply(404, 'not_found')],
    ['cannot be read', timeOut],
    ['lacks the last edit', buildTicket()],
  ])('reports an unknown result if the ticket %s', async (_description, ticketReply) => {
    const server = await renderNewTicket();
    simulateLostResponse(server, ticketReply);

    await submitPaymentTicket();

    expect(await screen.findByRole('alert', { name: /couldn’t confirm/ })).toBeOnTheScreen();
  });

  it('repeats the request ID when an edited ticket is retried', async () => {
    const server = await renderNewTicket();
    simulateLostResponse(server, timeOut);
    await submitPaymentTicket();
    await screen.findByRole('alert', { name: /couldn’t confirm/ });
    await enterText(TEXT_LABEL, 'I paid three times.');

    await pressButton('Send to support');

    const [firstRequest, secondRequest] = server.getRequests('POST /tickets');
    expect(firstRequest.body.requestId).toHaveLength(36);
    expect(secondRequest.body.requestId).toBe(firstRequest.body.requestId);
  });

  it('uses a new request ID for the next ticket', async () => {
    const server = await renderNewTicket();
    await submitPaymentTicket();
    await screen.findByText(/We have your message/);
    await pressButton('Back');
    await pressButton('New ticket');

    await submitPaymentTicket();

    const [firstRequest, secondRequest] = server.getRequests('POST /tickets');
    expect(secondRequest.body.requestId).not.toBe(firstRequest.body.requestId);
  });

  it('restores the text when the form is reopened', async () => {
    await renderNewTicket();
    await enterText(TEXT_LABEL, 'I paid twice.');
    await pressButton('Back');

    await pressButton('New ticket');

    expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue('I paid twice.');
  });

  it('offers the emergency number for a safety concern', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderNewTicket();
    await pressByRole('radio', 'Safety');

    await pressButton('In danger right now? Call 112');

    expect(openUrl).toHaveBeenCalledWith('tel:112');
  });
});
