import {
  connectSocket,
  disconnectSocket,
  getSocketStatus,
  sendMessage,
} from '../../../src/services/socket/socket';
import { installFakeDevice } from '../../support/fakeDevice';
import { createFakeServer } from '../../support/fakeServer';

let server;

async function openConnection() {
  connectSocket('session-token');
  await jest.advanceTimersByTimeAsync(0);
  return server.sockets[0];
}

beforeEach(() => {
  // The jitter's upper bound makes each delay exact.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  server = createFakeServer();
  installFakeDevice(server);
});

afterEach(() => {
  disconnectSocket();
  jest.restoreAllMocks();
});

describe('socket', () => {
  it('keeps the token out of the URL', async () => {
    expect(await openConnection()).toMatchObject({
      url: 'wss://api.test/ws',
      token: 'session-token',
    });
  });

  it.each([
    [999, 1],
    [1000, 2],
    [3000, 3],
    [7000, 4],
    [15_000, 5],
    [30_000, 6],
    [45_000, 7],
  ])('after %i ms of rejected connections, has made %i attempts', async (elapsedMs, count) => {
    server.acceptsSockets = false;
    await openConnection();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(server.sockets).toHaveLength(count);
  });

  it('resets the backoff once the server has responded', async () => {
    server.acceptsSockets = false;
    await openConnection();
    await jest.advanceTimersByTimeAsync(3000);
    server.acceptsSockets = true;
    await jest.advanceTimersByTimeAsync(20_000);

    server.sockets.at(-1).close(1006);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getSocketStatus()).toBe('open');
  });

  it('keeps a connection whose heartbeats are answered', async () => {
    await openConnection();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.sockets).toHaveLength(1);
  });

  it('replaces a connection whose heartbeat is not answered', async () => {
    const socket = await openConnection();
    socket.answersHeartbeats = false;

    await jest.advanceTimersByTimeAsync(21_000);

    expect(server.sockets.map(({ isOpen }) => isOpen)).toEqual([false, true]);
  });

  it('does not reconnect after the session is revoked', async () => {
    const socket = await openConnection();

    socket.close(4401);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.sockets).toHaveLength(1);
  });

  it('cancels a pending reconnect on disconnect', async () => {
    const socket = await openConnection();
    socket.close(1006);

    disconnectSocket();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.sockets).toHaveLength(1);
  });

  it('rejects a message while disconnected', async () => {
    const socket = await openConnection();

    socket.close(1006);

    expect(sendMessage({ type: 'driver.ping' })).toBe(false);
  });
});
