import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderDriverApp } from '../../support/driver';
import { buildSos } from '../../support/factories/index';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { raiseSos } from '../../support/sos';
import { advanceTime } from '../../support/timers';

const SOS_ROUTE = 'POST /driver/sos';
const RETRY_INTERVAL_MS = 3000;
const EXPLANATION_TITLE = 'You’re signed out on this phone';
const DELIVERED_MESSAGE = 'Stay on the line. We have your alert.';

beforeEach(() => jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue());

async function renderOnlineDriver() {
  const app = await renderDriverApp({ replies: { [SOS_ROUTE]: failConnection } });
  await screen.findByText('You’re online');
  await app.server.waitForSocket();
  return app;
}

async function replaceSession({ server }) {
  await server.closeSocket(4401, 'signed_in_elsewhere');
  await screen.findByText(EXPLANATION_TITLE, { includeHiddenElements: true });
}

async function replaceSessionWithQueuedSos() {
  const app = await renderOnlineDriver();
  await raiseSos();
  await replaceSession(app);
  return app;
}

async function answerNextRetry(server, reply) {
  server.setReply(SOS_ROUTE, reply);
  await advanceTime(RETRY_INTERVAL_MS);
}

function relaunchApp({ server, device }) {
  screen.unmount();
  return renderApp({ server, device, user: null });
}

describe('an SOS that is queued when another phone signs in', () => {
  it('is delivered with the replaced token', async () => {
    const { server } = await replaceSessionWithQueuedSos();

    await answerNextRetry(server, buildSos({ rideId: null }));

    expect(await screen.findByText(DELIVERED_MESSAGE)).toBeOnTheScreen();
    expect(server.getRequests(SOS_ROUTE).at(-1).headers.Authorization).toBe('Bearer session-token');
  });

  it('is delivered after a restart', async () => {
    const app = await replaceSessionWithQueuedSos();
    app.server.setReply(SOS_ROUTE, buildSos({ rideId: null }));

    await relaunchApp(app);

    await waitFor(async () =>
      expect(await app.device.secureStorage.getItem('sosAlert')).toContain('"delivered"'),
    );
  });

  it('reports that retries need the app open', async () => {
    await replaceSessionWithQueuedSos();

    expect(screen.getByText(/only keep trying while Vahini is open/)).toBeOnTheScreen();
  });

  it('reports after delivery that no updates arrive', async () => {
    const { server } = await replaceSessionWithQueuedSos();

    await answerNextRetry(server, buildSos({ rideId: null }));

    expect(await screen.findByText(/is signed out and gets no updates/)).toBeOnTheScreen();
  });

  it('deletes the replaced token on delivery', async () => {
    const { server, device } = await replaceSessionWithQueuedSos();

    await answerNextRetry(server, buildSos({ rideId: null }));

    await screen.findByText(DELIVERED_MESSAGE);
    expect(await device.secureStorage.getItem('sosAlert')).not.toContain('session-token');
  });

  it('asks for a sign-in once the replaced token has expired', async () => {
    const { server } = await replaceSessionWithQueuedSos();

    await answerNextRetry(server, new ErrorReply(401, 'signed_in_elsewhere'));

    expect(await screen.findByText('Go back and sign in to send it')).toBeOnTheScreen();
  });
});

describe('the explanation of a replaced session', () => {
  it('is shown again after a restart', async () => {
    const app = await renderOnlineDriver();
    await replaceSession(app);

    await relaunchApp(app);

    expect(await screen.findByText(EXPLANATION_TITLE)).toBeOnTheScreen();
  });

  it('is not shown after a restart once dismissed', async () => {
    const app = await renderOnlineDriver();
    await replaceSession(app);
    await pressButton('Sign in again');

    await relaunchApp(app);

    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  });
});
