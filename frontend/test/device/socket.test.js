import { createPhoneSocket } from '../../src/device/socket';

it('sends the token in a header, and not in the URL', () => {
  globalThis.WebSocket = jest.fn();

  createPhoneSocket('wss://api.test/ws', 'token-1');

  expect(WebSocket).toHaveBeenCalledWith('wss://api.test/ws', undefined, {
    headers: { Authorization: 'Bearer token-1' },
  });
});
