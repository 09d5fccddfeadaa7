const INDIRANAGAR = { lat: 12.9719, lng: 77.6412 };
const UPDATE_INTERVAL_MS = 1000;
const ACCURACY_M = 5;

/**
 * A location adapter whose position and permission the caller sets. A permission request is
 * granted unless the permission is 'denied'.
 */
export function createFakeLocation({
  lat = INDIRANAGAR.lat,
  lng = INDIRANAGAR.lng,
  permission: initialPermission = 'granted',
} = {}) {
  let point = { lat, lng, heading: 0 };
  let permission = initialPermission;
  let positionListener;
  let updateTimer;

  function buildPosition() {
    return { ...point, accuracyM: ACCURACY_M, timestamp: Date.now() };
  }

  function emitPosition() {
    positionListener([buildPosition()]);
  }

  function requirePermission() {
    if (permission !== 'granted') {
      throw new Error(`Reading the position requires permission=granted, not ${permission}`);
    }
  }

  async function getPermission() {
    return permission;
  }

  async function requestPermission() {
    if (permission === 'undetermined') {
      permission = 'granted';
    }
    return permission;
  }

  return {
    getPermission,
    requestPermission,
    getBackgroundPermission: getPermission,
    requestBackgroundPermission: requestPermission,

    async getCurrentPosition() {
      requirePermission();
      return buildPosition();
    },

    setPositionListener(listener) {
      positionListener = listener;
    },

    async startUpdates() {
      requirePermission();
      clearInterval(updateTimer);
      updateTimer = setInterval(emitPosition, UPDATE_INTERVAL_MS);
      emitPosition();
    },

    async stopUpdates() {
      clearInterval(updateTimer);
    },

    setPosition(nextPoint) {
      point = { lat: nextPoint.lat, lng: nextPoint.lng, heading: nextPoint.heading ?? 0 };
    },

    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}

/**
 * Reads `lat`, `lng` and `location` (the permission) from the preview's URL, and exposes the
 * adapter to Playwright as `window.fakeLocation`.
 *
 * @param {URLSearchParams} searchParams
 */
export function createPreviewLocation(searchParams) {
  window.fakeLocation = createFakeLocation({
    lat: Number(searchParams.get('lat') ?? INDIRANAGAR.lat),
    lng: Number(searchParams.get('lng') ?? INDIRANAGAR.lng),
    permission: searchParams.get('location') ?? 'granted',
  });
  return window.fakeLocation;
}
