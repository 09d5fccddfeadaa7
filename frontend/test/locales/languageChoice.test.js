import { act, screen, waitFor } from '@testing-library/react-native';

import hindiAuth from '../../src/locales/hi/auth.json';
import hindiCommon from '../../src/locales/hi/common.json';
import kannadaAuth from '../../src/locales/kn/auth.json';
import kannadaCommon from '../../src/locales/kn/common.json';
import kannadaErrors from '../../src/locales/kn/errors.json';
import { applyUser, signOut, startSession } from '../../src/stores/sessionStore';
import { disconnectServer, emitNetInfoChange } from '../support/connection';
import { buildUser } from '../support/factories/index';
import { createFakeServer, ErrorReply } from '../support/fakeServer';
import { enterText, pressButton, pressByRole } from '../support/interactions';
import { renderApp } from '../support/renderApp';

let server;

async function selectLanguage(name) {
  await pressButton('Language, English');
  await pressByRole('radio', name);
}

async function selectLanguageInProfile(name) {
  await pressByRole('tab', 'Profile');
  await selectLanguage(name);
}

async function requestCodeInKannada() {
  await renderApp({ server, user: null });
  await selectLanguage('ಕನ್ನಡ');
  await enterText(kannadaAuth.welcome.phoneLabel, '9000012345');
  await pressButton(kannadaAuth.welcome.sendCode);
}

beforeEach(() => {
  server = createFakeServer();
  server.setReply('PATCH /me', ({ body }) => buildUser(body));
  server.setReply('POST /auth/otp/request', new ErrorReply(500, 'unknown'));
});

describe('the language before sign-in', () => {
  it('is the language of the error when a request fails', async () => {
    await requestCodeInKannada();

    expect(await screen.findByRole('alert')).toHaveTextContent(kannadaErrors.unknown, {
      exact: false,
    });
  });

  it('is sent with the request for a sign-in code', async () => {
    await requestCodeInKannada();

    expect(server.getRequests('POST /auth/otp/request')[0].body.language).toBe('kn');
  });

  it('is restored at the next launch', async () => {
    const { device } = await renderApp({ server, user: null });
    await selectLanguage('हिन्दी');
    screen.unmount();

    await renderApp({ server, user: null, device: { secureStorage: device.secureStorage } });

    expect(await screen.findByText(hindiAuth.welcome.title)).toBeOnTheScreen();
  });
});

describe('the language in Profile', () => {
  it('applies immediately', async () => {
    await renderApp({ server });

    await selectLanguageInProfile('हिन्दी');

    expect(await screen.findByRole('tab', { name: hindiCommon.tabs.home })).toBeOnTheScreen();
  });

  it('is saved to the account', async () => {
    await renderApp({ server });

    await selectLanguageInProfile('हिन्दी');

    await waitFor(() => expect(server.getRequests('PATCH /me')).toHaveLength(1));
    expect(server.getRequests('PATCH /me')[0].body).toEqual({ language: 'hi' });
  });

  it('is saved to the account when the connection returns', async () => {
    await renderApp({ server });
    await disconnectServer(server);
    await selectLanguageInProfile('हिन्दी');
    const updateUser = jest.fn(({ body }) => buildUser(body));
    server.setReply('PATCH /me', updateUser);
    server.isReachable = true;

    await emitNetInfoChange({ isConnected: true });

    await waitFor(() => expect(updateUser).toHaveBeenCalled());
  });

  it('remains after sign-out', async () => {
    await renderApp({ server });
    await selectLanguageInProfile('हिन्दी');

    await act(signOut);

    expect(await screen.findByText(hindiAuth.welcome.title)).toBeOnTheScreen();
  });
});

describe('a phone without a chosen language', () => {
  it('adopts the language of the account', async () => {
    await renderApp({ server, user: buildUser({ language: 'kn' }) });

    expect(await screen.findByRole('tab', { name: kannadaCommon.tabs.home })).toBeOnTheScreen();
  });
});

describe('a saved language choice', () => {
  beforeEach(async () => {
    await renderApp({ server });
    await selectLanguageInProfile('हिन्दी');
    await waitFor(() => expect(server.getRequests('PATCH /me')).toHaveLength(1));
  });

  async function signInNextUser() {
    const user = buildUser({ id: 'user-2', language: 'kn' });
    server.setReply('GET /me', user);
    await act(signOut);
    await act(() => startSession({ token: 'next-token', user }));
  }

  it('is not written again when another phone changes the account', async () => {
    await act(async () => applyUser(buildUser({ language: 'kn' })));

    expect(server.getRequests('PATCH /me')).toHaveLength(1);
  });

  it('is not written to the account of the next user', async () => {
    await signInNextUser();

    expect(server.getRequests('PATCH /me')).toHaveLength(1);
  });

  it('is replaced by the language of the next user', async () => {
    await signInNextUser();

    expect(await screen.findByRole('tab', { name: kannadaCommon.tabs.home })).toBeOnTheScreen();
  });
});
