import NetInfo from '@react-native-community/netinfo';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fetchConfig } from '../../src/services/api/config';
import { disconnectServer, emitNetInfoChange, OFFLINE_BANNER_TITLE } from '../support/connection';
import { ErrorReply, failConnection } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';

async function renderHome() {
  const { server } = await renderApp();
  await screen.findByRole('button', { name: 'Where to?' });
  return server;
}

async function renderOfflineHome() {
  const server = await renderHome();
  await disconnectServer(server);
  return server;
}

describe('Home without a connection', () => {
  it('disables booking', async () => {
    await renderOfflineHome();

    expect(screen.getByText('Booking is paused')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Where to?' })).toBeDisabled();
  });

  it('dials the emergency number', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderOfflineHome();

    await userEvent.press(screen.getByRole('button', { name: /Call 112/ }));

    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });

  it('enables booking once Retry reaches the server', async () => {
    const server = await renderOfflineHome();
    server.isReachable = true;

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(
      await screen.findByRole('button', { name: 'Where to?', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('reopens the socket without its backoff delay when the network returns', async () => {
    const server = await renderOfflineHome();
    server.isReachable = true;

    await emitNetInfoChange({ isConnected: true });

    expect(server.sockets.at(-1).isOpen).toBe(true);
  });
});

describe('the offline banner', () => {
  it('clears when NetInfo reports offline but the API responds', async () => {
    const server = await renderOfflineHome();
    server.isReachable = true;

    await emitNetInfoChange({ isConnected: false, isInternetReachable: false });

    expect(screen.queryByText(OFFLINE_BANNER_TITLE)).not.toBeOnTheScreen();
  });

  it('shows when a proxy responds for an unreachable server', async () => {
    const server = await renderHome();
    server.setReply('GET /health', new ErrorReply(502, 'unknown'));

    await emitNetInfoChange({ isConnected: true });

    expect(await screen.findByText(OFFLINE_BANNER_TITLE)).toBeOnTheScreen();
  });

  it('stays hidden when another request succeeds during a failed health check', async () => {
    const server = await renderHome();
    server.setReply('GET /health', () => fetchConfig().then(failConnection));

    await emitNetInfoChange({ isConnected: false });

    expect(screen.queryByText(OFFLINE_BANNER_TITLE)).not.toBeOnTheScreen();
  });

  it('stays hidden after one failed request to a healthy server', async () => {
    const server = await renderHome();
    server.setReply('GET /config', failConnection);

    await act(() => fetchConfig().catch(() => {}));

    expect(screen.queryByText(OFFLINE_BANNER_TITLE)).not.toBeOnTheScreen();
  });
});

it('configures NetInfo with the health check URL', async () => {
  await renderHome();

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/health' }),
  );
});
