import MockAdapter from 'axios-mock-adapter';

import {
  apiClient,
  requestJson,
  subscribeToUnauthorized,
} from '../../../src/services/api/apiClient';
import { saveSessionToken } from '../../../src/services/storage/sessionToken';
import { getServerNow } from '../../../src/utils/serverClock';
import { installFakeDevice } from '../../support/fakeDevice';
import { createFakeServer, ErrorReply } from '../../support/fakeServer';

let server;

beforeEach(async () => {
  server = createFakeServer();
  installFakeDevice(server);
  await saveSessionToken('first-token');
});

describe('requestJson', () => {
  it('sends the stored token', async () => {
    await requestJson({ url: '/config' });

    expect(server.getRequests('GET /config')[0].headers.Authorization).toBe('Bearer first-token');
  });

  it('rejects with the code and details of an error response', async () => {
    server.setReply('GET /me', new ErrorReply(422, 'wrong_ride_code', { attemptsLeft: 2 }));

    await expect(requestJson({ url: '/me' })).rejects.toMatchObject({
      status: 422,
      code: 'wrong_ride_code',
      details: { attemptsLeft: 2 },
    });
  });

  it('times out after 10 s', async () => {
    new MockAdapter(apiClient).onGet().timeout();

    await expect(requestJson({ url: '/me' })).rejects.toMatchObject({
      code: 'timeout',
      message: 'timeout of 10000ms exceeded',
    });
  });

  it('treats a proxy’s error page as transient', async () => {
    new MockAdapter(apiClient).onGet().reply(502, '<html>Bad gateway</html>', {});

    await expect(requestJson({ url: '/me' })).rejects.toMatchObject({
      code: 'unknown',
      isTransient: true,
    });
  });

  it.each([
    ['no response', (handler) => handler.networkError(), true],
    ['a timeout', (handler) => handler.timeout(), true],
    ['a proxy’s error page', (handler) => handler.reply(504, '<html></html>', {}), true],
    ['the server’s error', (handler) => handler.reply(503, { code: 'sms_unavailable' }, {}), false],
  ])('sets isOutcomeUnknown of an action after %s', async (_title, setReply, isOutcomeUnknown) => {
    setReply(new MockAdapter(apiClient).onPost());

    await expect(requestJson({ method: 'post', url: '/rides' })).rejects.toMatchObject({
      isOutcomeUnknown,
    });
  });

  it.each([{ method: 'get' }, { method: 'post', isReadOnly: true }])(
    'reports no unknown outcome for %j',
    async (config) => {
      new MockAdapter(apiClient).onAny().networkError();

      await expect(requestJson({ url: '/quotes', ...config })).rejects.toMatchObject({
        isOutcomeUnknown: false,
      });
    },
  );

  it('synchronizes the server clock from the response', async () => {
    new MockAdapter(apiClient).onGet().reply(200, null, { 'server-time': '2040-01-01T00:00:00Z' });

    await requestJson({ url: '/me' });

    expect(new Date(getServerNow()).toISOString()).toMatch(/^2040-01-01T00:00/);
  });

  it('does not report a late 401 for a replaced token', async () => {
    const listener = jest.fn();
    const unsubscribe = subscribeToUnauthorized(listener);
    server.setReply('GET /me', async () => {
      await saveSessionToken('second-token');
      return new ErrorReply(401, 'unauthenticated');
    });

    await expect(requestJson({ url: '/me' })).rejects.toMatchObject({ status: 401 });

    expect(listener).not.toHaveBeenCalled();
    unsubscribe();
  });
});
