import { AppState } from 'react-native';

const INDIRANAGAR = { lat: 12.9719, lng: 77.6412 };
const TICK_INTERVAL_MS = 1000;
const ACCURACY_M = 5;

/**
 * A location adapter whose position, permission and faults the caller sets. A permission request
 * is granted unless the permission is 'denied'.
 *
 * @param {object} [options]
 * @param {'ios' | 'android'} [options.platform] iOS delivers a fix every second. Android delivers
 *   one per requested interval, and throws on starting or changing updates in the background.
 * @param {boolean} [options.areServicesEnabled]
 * @param {number} [options.fixDelayMs] The duration of getCurrentPosition(), and the time from a
 *   start of updates to their first fix.
 * @param {() => Promise<void>} [options.showSystemDialog] Runs for each dialog of the system.
 */
export function createFakeLocation({
  lat = INDIRANAGAR.lat,
  lng = INDIRANAGAR.lng,
  permission: initialPermission = 'granted',
  platform = 'ios',
  areServicesEnabled: initialServicesState = true,
  fixDelayMs: initialFixDelayMs = 0,
  showSystemDialog = async () => {},
} = {}) {
  let point = { lat, lng, heading: 0 };
  let permission = initialPermission;
  let areServicesEnabled = initialServicesState;
  let fixDelayMs = initialFixDelayMs;
  let lastKnownPosition = null;
  let positionListener;
  let updateRequest = null;
  let updateTimer;
  let nextUpdateTime = 0;
  /** Fixes that were measured but not delivered; null while delivery is immediate. */
  let backlog = null;
  const pendingFixes = new Set();

  function measurePosition() {
    lastKnownPosition = { ...point, accuracyM: ACCURACY_M, timestamp: Date.now() };
    return lastKnownPosition;
  }

  function emitDueUpdate() {
    if (!updateRequest || !areServicesEnabled || Date.now() < nextUpdateTime) {
      return;
    }
    // Half a tick early, so that a real timer's jitter skips no update.
    const intervalMs = platform === 'android' ? updateRequest.intervalMs : TICK_INTERVAL_MS;
    nextUpdateTime = Date.now() + intervalMs - TICK_INTERVAL_MS / 2;
    if (backlog) {
      backlog.push(measurePosition());
    } else {
      positionListener([measurePosition()]);
    }
  }

  function waitForFix() {
    return new Promise((resolve) => {
      pendingFixes.add({ dueTime: Date.now() + fixDelayMs, resolve });
      setTimeout(resolve, fixDelayMs);
    });
  }

  function requireAccess() {
    if (permission !== 'granted') {
      throw new Error(`Reading the position requires permission=granted, not ${permission}`);
    }
    if (!areServicesEnabled) {
      throw new Error('Reading the position requires areServicesEnabled=true');
    }
  }

  async function getPermission() {
    return permission;
  }

  async function requestPermission() {
    if (permission === 'undetermined') {
      await showSystemDialog();
      permission = 'granted';
    }
    return permission;
  }

  return {
    getPermission,
    requestPermission,
    getBackgroundPermission: getPermission,
    requestBackgroundPermission: requestPermission,
    hasServicesEnabled: async () => areServicesEnabled,

    async requestServices() {
      await showSystemDialog();
      areServicesEnabled = true;
      return true;
    },

    getLastKnownPosition: async () => (permission === 'granted' ? lastKnownPosition : null),

    async getCurrentPosition() {
      requireAccess();
      if (fixDelayMs > 0) {
        await waitForFix();
      }
      return measurePosition();
    },

    setPositionListener(listener) {
      positionListener = listener;
    },

    async startUpdates(request = { intervalMs: TICK_INTERVAL_MS }) {
      requireAccess();
      if (platform === 'android' && AppState.currentState === 'background') {
        throw new Error('Android cannot start a foreground service with appState=background');
      }
      updateRequest = request;
      nextUpdateTime = Date.now() + fixDelayMs;
      clearInterval(updateTimer);
      updateTimer = setInterval(emitDueUpdate, TICK_INTERVAL_MS);
      emitDueUpdate();
    },

    async stopUpdates() {
      updateRequest = null;
      clearInterval(updateTimer);
    },

    /** Null while updates are stopped. */
    getUpdateRequest: () => updateRequest,

    /** Emits fixes as the OS does while JavaScript timers are paused. */
    deliverDueFixes() {
      [...pendingFixes]
        .filter(({ dueTime }) => dueTime <= Date.now())
        .forEach(({ resolve }) => resolve());
      emitDueUpdate();
    },

    pauseDelivery() {
      backlog = [];
    },

    /** Delivers the backlog one fix at a time, as Android's job queue does. */
    async resumeDelivery() {
      const positions = backlog;
      backlog = null;
      for (const position of positions) {
        await positionListener([position]);
      }
    },

    setPosition({ lat: nextLat, lng: nextLng, heading = 0 }) {
      point = { lat: nextLat, lng: nextLng, heading };
    },

    setLastKnownPosition(position) {
      lastKnownPosition = position && { heading: null, accuracyM: ACCURACY_M, ...position };
    },

    setPermission(nextPermission) {
      permission = nextPermission;
    },

    setServicesEnabled(isEnabled) {
      areServicesEnabled = isEnabled;
    },

    setFixDelay(delayMs) {
      fixDelayMs = delayMs;
    },
  };
}

/**
 * Reads `lat`, `lng`, `location` (the permission) and `services=off` from the preview's URL, and
 * exposes the adapter to Playwright as `window.fakeLocation`.
 *
 * @param {URLSearchParams} searchParams
 */
export function createPreviewLocation(searchParams) {
  window.fakeLocation = createFakeLocation({
    lat: Number(searchParams.get('lat') ?? INDIRANAGAR.lat),
    lng: Number(searchParams.get('lng') ?? INDIRANAGAR.lng),
    permission: searchParams.get('location') ?? 'granted',
    areServicesEnabled: searchParams.get('services') !== 'off',
  });
  return window.fakeLocation;
}
