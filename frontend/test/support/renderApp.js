import { act, render } from '@testing-library/react-native';

import { App } from '../../src/App';
import { queryClient } from '../../src/services/api/queryClient';
import { saveSessionToken } from '../../src/services/storage/sessionToken';
import { stopTracking } from '../../src/services/tracking/tracking';
import { startApp } from '../../src/startApp';
import { useOnboardingStore } from '../../src/stores/onboardingStore';
import { disconnectSos } from '../../src/stores/sosLifecycle';
import { buildUser } from './factories/index';
import { installFakeDevice } from './fakeDevice';
import { createFakeServer } from './fakeServer';
import { resetAppState } from './resetAppState';

const SESSION_TOKEN = 'session-token';

// Retry delays would exceed the timeout of a findBy query.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retryDelay: 0 },
  mutations: { ...mutations, retryDelay: 0 },
});

// stopTracking() requires a device, also after a test that did not launch the app.
beforeAll(() => {
  installFakeDevice({});
});
afterEach(() => act(stopTracking));
afterEach(() => act(disconnectSos));
// Not in resetAppState(): a second launch within a test must find the persisted draft.
beforeEach(() => useOnboardingStore.setState(useOnboardingStore.getInitialState()));

/**
 * Launches the whole app against a fake server. Await the first screen with a `findBy` query.
 *
 * @param {object} [options]
 * @param {ReturnType<typeof createFakeServer>} [options.server]
 * @param {object | null} [options.user] The signed-in user; null for a fresh install.
 * @param {object} [options.ride] The user's current ride on the server.
 * @param {object} [options.device] Adapters that replace the default fakes.
 */
export async function renderApp({
  server = createFakeServer(),
  user = buildUser(),
  ride,
  device,
} = {}) {
  const fakeDevice = installFakeDevice(server, device);
  resetAppState();
  if (user) {
    server.setDefaultReply('GET /me', user);
    await saveSessionToken(SESSION_TOKEN);
  }
  if (ride) {
    server.setRide(ride);
  }
  await startApp(fakeDevice);
  render(<App />);
  await act(async () => {});
  return { server, device: fakeDevice };
}
