import { apiClient } from '../../src/services/api/apiClient';
import { buildConfig, buildPage, buildRide, buildUser } from '../support/factories/index';
import { installFakeDevice } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';
import {
  findReplyViolations,
  findRequestViolations,
  findSocketEventViolations,
  findSocketMessageViolations,
} from './apiContract';
import { assertNoViolations } from './recordedViolations';

describe('a reply', () => {
  it('passes when it matches', () => {
    expect(findReplyViolations('GET /rides/ride-1', buildRide())).toEqual([]);
  });

  it('fails for a renamed field', () => {
    expect(
      findReplyViolations('GET /me', buildUser({ name: undefined, fullName: 'Ananya' })),
    ).toEqual([
      "GET /me reply must have required property 'name'",
      "GET /me reply has the unknown property 'fullName'",
    ]);
  });

  it('fails for a missing nested field', () => {
    expect(
      findReplyViolations('GET /ops/rides', buildPage([buildRide({ status: undefined })])),
    ).toEqual(["GET /ops/rides reply/items/0 must have required property 'status'"]);
  });

  it('fails for a malformed time', () => {
    expect(findReplyViolations('GET /me', buildUser({ createdAt: 'today' }))).toEqual([
      'GET /me reply/createdAt must match format "date-time"',
    ]);
  });

  it('fails for a body where the route has none', () => {
    expect(findReplyViolations('POST /auth/sign-out', {})).toEqual([
      'POST /auth/sign-out reply must be empty',
    ]);
  });

  it('uses the literal path before a path with a parameter', () => {
    expect(findReplyViolations('GET /rides/current', null)).toEqual([]);
  });
});

describe('a request', () => {
  it.each([
    [{ route: 'GET /trips' }, 'GET /trips is not a route'],
    [{ route: 'PUT /config' }, 'PUT /config is not a route'],
    [
      { route: 'GET /ops/drivers/driver-1/documents/passport' },
      'GET /ops/drivers/driver-1/documents/passport path/part must be equal to one of the allowed values',
    ],
    [
      { route: 'GET /rides', params: { page: 2 } },
      "GET /rides query has the unknown property 'page'",
    ],
    [
      { route: 'GET /places/nearest', params: { lat: 12.9 } },
      "GET /places/nearest query must have required property 'lng'",
    ],
    [
      { route: 'PATCH /me', body: { fullName: 'Ananya' } },
      "PATCH /me body has the unknown property 'fullName'",
    ],
    [
      { route: 'POST /auth/otp/request', body: {} },
      "POST /auth/otp/request body must have required property 'phone'",
    ],
    [
      { route: 'POST /driver/documents', body: { license: 'photo' }, isMultipart: true },
      "POST /driver/documents body has the unknown property 'license'",
    ],
    [
      { route: 'POST /driver/documents', body: { licence: 'photo' } },
      'POST /driver/documents body cannot be application/json',
    ],
  ])('fails for %j', (request, expectedViolation) => {
    expect(findRequestViolations(request)).toEqual([expectedViolation]);
  });

  it('passes with a query parameter that axios omits', () => {
    expect(
      findRequestViolations({ route: 'GET /places', params: { q: 'forum', near: null } }),
    ).toEqual([]);
  });
});

describe('the socket', () => {
  it('rejects an event with a missing field', () => {
    expect(findSocketEventViolations({ type: 'heartbeat' })).toEqual([
      "Socket event heartbeat must have required property 'serverTime'",
    ]);
  });

  it('rejects a message of an unknown type', () => {
    expect(findSocketMessageViolations({ type: 'driver.position' })).toEqual([
      "Socket message has the unknown type 'driver.position'",
    ]);
  });
});

describe('the fake server fails the test', () => {
  let server;

  beforeEach(() => {
    server = createFakeServer();
    installFakeDevice(server);
  });

  it('for a reply that differs', async () => {
    server.setReply('GET /config', buildConfig({ city: 'Bengaluru' }));

    await apiClient.get('/config');

    expect(assertNoViolations).toThrow("GET /config reply has the unknown property 'city'");
  });

  it('for a request to an unknown route, although the app handles the 404', async () => {
    await apiClient.get('/trips').catch(() => {});

    expect(assertNoViolations).toThrow('GET /trips is not a route');
  });

  it('for a socket message that differs', () => {
    server.createSocket().send(JSON.stringify({ type: 'heartbeat', at: 1 }));

    expect(assertNoViolations).toThrow("Socket message heartbeat has the unknown property 'at'");
  });

  it('for a socket event that differs', () => {
    server.createSocket().receive({ type: 'ride.changed' });

    expect(assertNoViolations).toThrow("Socket event has the unknown type 'ride.changed'");
  });
});
