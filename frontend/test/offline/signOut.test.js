import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { signOut } from '../../src/stores/sessionStore';
import { disconnectServer, emitNetInfoChange } from '../support/connection';
import { renderApp } from '../support/renderApp';

async function signOutOffline() {
  const app = await renderApp();
  await disconnectServer(app.server);
  await act(signOut);
  await screen.findByLabelText('Mobile number');
  return app;
}

describe('a sign-out without a connection', () => {
  it('deletes the stored user and the cache', async () => {
    const { device } = await signOutOffline();

    expect(await device.secureStorage.getItem('sessionUser')).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('revokes the session when the connection returns', async () => {
    const { server, device } = await signOutOffline();
    const revoke = jest.fn(() => null);
    server.setReply('POST /auth/sign-out', revoke);
    server.isReachable = true;

    await emitNetInfoChange({ isConnected: true });

    expect(revoke.mock.lastCall[0].headers.Authorization).toBe('Bearer session-token');
    expect(await device.secureStorage.getItem('unrevokedToken')).toBeNull();
  });

  it('revokes the old session and not the one that followed it', async () => {
    const { server, device } = await signOutOffline();
    await device.secureStorage.setItem('sessionToken', 'next-token');
    server.isReachable = true;

    await emitNetInfoChange({ isConnected: true });

    const { headers } = server.getRequests('POST /auth/sign-out').at(-1);
    expect(headers.Authorization).toBe('Bearer session-token');
  });
});
