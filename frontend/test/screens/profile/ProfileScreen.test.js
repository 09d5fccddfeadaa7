import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { queryClient } from '../../../src/services/api/queryClient';
import { buildUser } from '../../support/factories/index';
import { failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { openProfile } from '../../support/profile';
import { renderApp } from '../../support/renderApp';

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Mobile number');
}

describe('ProfileScreen', () => {
  it('shows the name and the phone number', async () => {
    await openProfile({ user: buildUser({ name: 'Meera Nair', phone: '+919000012345' }) });

    expect(await screen.findByText('Meera Nair')).toBeOnTheScreen();
    expect(screen.getByText('+91 90000 12345')).toBeOnTheScreen();
  });

  it('shows the vehicle to a driver', async () => {
    await openProfile({ user: buildUser({ role: 'driver' }) });

    expect(await screen.findByText('Mini · KA 01 AB 1234')).toBeOnTheScreen();
  });

  it('reloads the account on pull to refresh', async () => {
    const { server } = await openProfile();
    await server.waitForSocket();
    server.setReply('GET /me', buildUser({ name: 'Ananya Iyer' }));

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Ananya Iyer')).toBeOnTheScreen();
  });

  it('offers no deletion to an operations account', async () => {
    await renderApp({ user: buildUser({ role: 'ops' }) });
    await pressButton('Manage');

    await pressButton('Profile');

    await screen.findByRole('button', { name: 'Sign out' });
    expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
  });

  it('revokes the session and closes the socket on sign-out', async () => {
    const { server } = await openProfile();

    await signOut();

    expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1);
    expect(server.sockets.map(({ isOpen }) => isOpen)).toEqual([false]);
  });

  it('clears the caches on sign-out', async () => {
    await openProfile();
    await AsyncStorage.setItem('cachedValue', 'private');

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(queryClient.getQueriesData({ queryKey: ['rides'] })).toEqual([]);
  });

  it('signs out without a connection', async () => {
    const { server, device } = await openProfile();
    server.setReply('POST /auth/sign-out', failConnection);

    await signOut();

    expect(await device.secureStorage.getItem('sessionToken')).toBeNull();
  });
});
