import {
  buildSafetyState,
  buildSos,
  buildStartedRide,
  buildTime,
  buildUser,
} from './factories/index';
import { createFakeServer } from './fakeServer';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

export const SOS_ROUTE = 'POST /rides/ride-1/sos';
export const SAFE_ROUTE = 'POST /safety/sos/safe';
export const POSITION_ROUTE = 'PUT /safety/sos/position';

export function buildUserWithContact(overrides) {
  return buildUser({
    emergencyContactName: 'Meera Rao',
    emergencyContactPhone: '+919000000009',
    ...overrides,
  });
}

/** Makes `server` answer an SOS with `sos`, accept "I'm safe now", and report that incident from then on. */
export function acceptSos(server, sos = buildSos()) {
  server.setReply(SOS_ROUTE, () => {
    server.setReply('GET /safety', buildSafetyState({ sosRideId: 'ride-1', sos }));
    return sos;
  });
  server.setReply(SAFE_ROUTE, () => {
    const safeSos = { ...sos, markedSafeAt: buildTime() };
    server.setReply('GET /safety', buildSafetyState({ sosRideId: 'ride-1', sos: safeSos }));
  });
}

export async function renderTrip({
  user = buildUserWithContact(),
  ride = buildStartedRide(),
  safetyState,
  device,
} = {}) {
  const server = createFakeServer();
  server.setReply('GET /safety', buildSafetyState({ sosRideId: 'ride-1', ...safetyState }));
  acceptSos(server);
  const app = await renderApp({ server, user, ride, device });
  await server.waitForSocket();
  return app;
}

export function updateSafetyState(server, overrides) {
  server.setReply('GET /safety', buildSafetyState(overrides));
  return server.emit({ type: 'data.changed', topic: 'safety' });
}

export async function raiseSos() {
  await pressButton('SOS');
  await pressButton('Call 112 and send alert');
}

export async function markSafe() {
  await pressButton('I’m safe now');
  await pressButton('Yes, I’m safe');
}
