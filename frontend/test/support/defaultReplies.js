import {
  buildConfig,
  buildDriverProfile,
  buildPage,
  buildSafetyState,
  buildWorkload,
  PICKUP,
} from './factories/index';

/** The replies, by route, for an account without rides, places or tickets. */
export function buildDefaultReplies() {
  return {
    'GET /health': { status: 'ok' },
    'GET /config': buildConfig(),
    'GET /rides': buildPage(),
    'GET /rides/current': null,
    'GET /safety': buildSafetyState(),
    'GET /rides/ride-1/messages': [],
    'GET /notices/unread-count': { unreadCount: 0 },
    'GET /notices': buildPage(),
    'GET /tickets': buildPage(),
    'GET /me/saved-places': [],
    'GET /me/recent-places': [],
    'GET /me/deletion-blockers': { blockers: [] },
    'GET /places': [],
    'GET /places/nearest': PICKUP,
    'GET /pickup-estimate': { pickupEtaS: 240 },
    'GET /driver/profile': buildDriverProfile(),
    'GET /driver/offer': null,
    'GET /driver/earnings/today': { amount: 0, tripCount: 0 },
    'GET /driver/requests': buildPage(),
    'GET /ops/workload': buildWorkload(),
    'GET /ops/incidents': buildPage(),
    'GET /ops/drivers': buildPage(),
    'PUT /safety/sos/position': null,
    'PUT /rides/ride-1/passenger-position': null,
    'POST /driver/pings': null,
    'POST /auth/sign-out': null,
    'POST /client-errors': null,
  };
}
