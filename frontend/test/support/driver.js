import { createFakeLocation } from '../../dev/fakes/location';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import { buildDriverProfile, buildUser } from './factories/index';
import { createFakeCamera } from './fakeCamera';
import { createFakeServer } from './fakeServer';
import { renderApp } from './renderApp';

/**
 * Launches the app for a driver.
 *
 * @param {object} [options]
 * @param {object} [options.profile] Fields that replace those of an approved, online driver.
 * @param {object} [options.replies] Server replies by route.
 * @param {object} [options.location] Options of createFakeLocation.
 * @param {object} [options.notifications] Options of createFakeNotifications.
 * @param {object} [options.camera] A result of createFakeCamera.
 * @param {object} [options.ride]
 */
export function renderDriverApp({
  profile,
  replies = {},
  location,
  notifications,
  camera = createFakeCamera(),
  ride,
} = {}) {
  const server = createFakeServer();
  server.setReply('GET /driver/profile', buildDriverProfile({ online: true, ...profile }));
  server.setReply('PUT /driver/availability', ({ body }) => buildDriverProfile(body));
  Object.entries(replies).forEach(([route, reply]) => server.setReply(route, reply));
  return renderApp({
    server,
    ride,
    user: buildUser({ id: 'driver-1', name: 'Lakshmi Devi', role: 'driver' }),
    device: {
      location: createFakeLocation(location),
      notifications: createFakeNotifications(notifications),
      camera,
    },
  });
}

export function buildPastOffer(overrides) {
  return {
    rideId: 'ride-1',
    offeredAt: new Date().toISOString(),
    status: 'declined',
    pickupArea: 'Domlur',
    dropArea: 'Hebbal',
    fare: 212,
    paymentMethod: 'cash',
    rideStatus: null,
    paymentStatus: null,
    ...overrides,
  };
}
