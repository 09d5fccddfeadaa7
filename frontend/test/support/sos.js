import { buildSafetyState, buildStartedRide, buildTime, buildUser } from './factories';
import { createFakeServer } from './fakeServer';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

export const SOS_ROUTE = 'POST /rides/ride-1/sos';

export function buildSos(overrides) {
  return {
    id: 'incident-1',
    rideId: 'ride-1',
    incidentType: 'sos',
    status: 'open',
    createdAt: buildTime(),
    contactAlertStatus: 'sent',
    markedSafeAt: null,
    ...overrides,
  };
}

export function buildUserWithContact(overrides) {
  return buildUser({
    emergencyContactName: 'Meera Rao',
    emergencyContactPhone: '+919000000009',
    ...overrides,
  });
}

/** Makes `server` answer an SOS with `sos`, and report that incident from then on. */
export function acceptSos(server, sos = buildSos()) {
  server.setReply(SOS_ROUTE, () => {
    server.setReply('GET /safety', buildSafetyState({ sosRideId: 'ride-1', sos }));
    return sos;
  });
}

export async function renderTrip({ user = buildUserWithContact(), safetyState } = {}) {
  const server = createFakeServer();
  server.setReply('GET /safety', buildSafetyState({ sosRideId: 'ride-1', ...safetyState }));
  acceptSos(server);
  const app = await renderApp({ server, user, ride: buildStartedRide() });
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
