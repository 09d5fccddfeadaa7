import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, RefreshControl } from 'react-native';

import { renderDriverApp } from '../../support/driver';
import { buildAssignedRide, buildCompletedRide, buildConfig } from '../../support/factories/index';
import { buildChatMessage } from '../../support/factories/messages';
import { createFakeServer, failConnection } from '../../support/fakeServer';
import { enterText, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const LIST_ROUTE = 'GET /rides/ride-1/messages';
const SEND_ROUTE = 'POST /rides/ride-1/messages';

function buildMessage(overrides) {
  return buildChatMessage({ text: 'At gate 2', ...overrides });
}

async function renderRide({ messages = [], relayNumber = null } = {}) {
  const server = createFakeServer();
  server.setReply('GET /config', buildConfig({ relayNumber }));
  server.setReply(LIST_ROUTE, messages);
  server.setReply(SEND_ROUTE, ({ body }) => {
    const message = buildMessage({
      senderId: 'user-1',
      text: body.text ?? null,
      preset: body.preset ?? null,
    });
    server.setReply(LIST_ROUTE, [message]);
    return message;
  });
  const app = await renderApp({ server, ride: buildAssignedRide() });
  await screen.findByText('Lakshmi Devi');
  return app;
}

async function renderChat(options) {
  const { server } = await renderRide(options);
  await pressButton(/^Message Lakshmi/);
  return server;
}

async function sendText(text) {
  await enterText('Your message', text);
  await pressButton(/^Send/);
}

function receiveMessage(server, message = buildMessage()) {
  server.setReply(LIST_ROUTE, [message]);
  return server.emit({ type: 'chat.message', rideId: 'ride-1', ...message });
}

describe('Call', () => {
  it('dials the relay number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderRide({ relayNumber: '+918000000000' });

    await pressButton('Call Lakshmi');

    expect(openUrl).toHaveBeenCalledWith('tel:+918000000000');
  });

  it('is hidden without a relay number', async () => {
    await renderRide();

    expect(screen.queryByRole('button', { name: 'Call Lakshmi' })).toBeNull();
  });
});

describe('sending a message', () => {
  it('hides the error of a preset whose response was lost', async () => {
    const server = await renderChat();
    server.setReply(SEND_ROUTE, failConnection);
    await pressButton('Where are you?');
    await screen.findByText(/couldn’t confirm/);
    const message = buildMessage({ senderId: 'user-1', text: null, preset: 'where_are_you' });

    await receiveMessage(server, message);

    await waitFor(() => expect(screen.queryByText(/couldn’t confirm/)).toBeNull());
  });

  it('adds typed text to the thread', async () => {
    await renderChat();

    await sendText('Blue kurta');

    expect(await screen.findByText('Blue kurta')).toBeOnTheScreen();
  });

  it('sends a preset as its key', async () => {
    const server = await renderChat();

    await pressButton('I’m at the pickup');

    await screen.findByText(/^You · /);
    expect(server.getRequests(SEND_ROUTE)[0].body.preset).toBe('at_pickup');
  });

  it('keeps the text when the request fails', async () => {
    const server = await renderChat();
    server.setReply(SEND_ROUTE, failConnection);

    await sendText('Blue kurta');

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Blue kurta');
  });

  it('rejects more than 500 characters', async () => {
    await renderChat();

    await sendText('a'.repeat(501));

    expect(await screen.findByText(/500/)).toBeOnTheScreen();
  });
});

describe('receiving a message', () => {
  it('shows the text of a preset', async () => {
    const server = await renderChat();

    await receiveMessage(server, buildMessage({ text: null, preset: 'stuck_in_traffic' }));

    expect(await screen.findByText('I’m stuck in traffic')).toBeOnTheScreen();
  });

  it('shows a notification in the background', async () => {
    const { server, device } = await renderRide();
    AppState.currentState = 'background';

    await receiveMessage(server);

    expect(device.notifications.listNotifications()).toEqual([
      { title: 'Lakshmi', body: 'At gate 2' },
    ]);
  });

  it('counts it as unread for a driver', async () => {
    const { server } = await renderDriverApp({ ride: buildAssignedRide() });

    await receiveMessage(server, buildMessage({ senderId: 'user-1' }));

    expect(
      await screen.findByRole('button', { name: 'Message Ananya, 1 unread' }),
    ).toBeOnTheScreen();
  });

  it('clears the unread count when the chat is opened', async () => {
    await renderChat({ messages: [buildMessage()] });
    await screen.findByText('At gate 2');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Message Lakshmi' })).toBeOnTheScreen();
  });
});

describe('ChatScreen', () => {
  it('closes when the ride ends', async () => {
    const server = await renderChat();
    await screen.findByLabelText('Your message');

    await server.updateRide(buildCompletedRide());

    await waitFor(() => expect(screen.queryByLabelText('Your message')).toBeNull());
  });

  it('reloads the messages on pull to refresh', async () => {
    const server = await renderChat();
    await screen.findByText('Message Lakshmi');
    server.setReply(LIST_ROUTE, [buildMessage()]);

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('At gate 2')).toBeOnTheScreen();
  });
});
