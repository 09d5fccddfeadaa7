import { screen, userEvent } from '@testing-library/react-native';

import { buildAssignedRide, buildUser } from '../support/factories/index';
import { createFakeServer, ErrorReply, failConnection } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';

describe('launch', () => {
  it('shows progress while the session is restored', async () => {
    const server = createFakeServer();
    server.setReply('GET /me', () => new Promise(() => {}));

    await renderApp({ server });

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('opens the active ride', async () => {
    await renderApp({ ride: buildAssignedRide() });

    expect(await screen.findByText('KA 01 AB 1234')).toBeOnTheScreen();
  });

  it.each([
    ['GET /me', buildUser()],
    ['GET /rides/current', null],
  ])('keeps the session and offers a retry when %s fails', async (route, reply) => {
    const server = createFakeServer();
    server.setReply(route, failConnection);
    await renderApp({ server });
    const retryButton = await screen.findByRole('button', { name: 'Try again', disabled: false });
    server.setReply(route, reply);

    await userEvent.press(retryButton);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('resumes an unfinished registration', async () => {
    const server = createFakeServer();
    server.setReply('GET /me', new ErrorReply(403, 'registration_required'));

    await renderApp({ server });

    expect(await screen.findByText('Tell us about you')).toBeOnTheScreen();
  });
});

describe('a session that the server has ended', () => {
  it('is deleted at launch', async () => {
    const server = createFakeServer();
    server.setReply('GET /me', new ErrorReply(401, 'unauthenticated'));

    const { device } = await renderApp({ server });

    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
    expect(await device.secureStorage.getItem('sessionToken')).toBeNull();
  });

  it('returns to sign-in with the reason when the socket reports it', async () => {
    const { server } = await renderApp();

    await server.closeSocket(4401);

    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/You’ve been signed out/);
  });
});
