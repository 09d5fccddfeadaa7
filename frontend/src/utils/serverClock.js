let offsetMs = 0;

/** @param {string | undefined} serverTime ISO 8601; absent when a proxy wrote the response. */
export function syncServerClock(serverTime) {
  const serverTimeMs = Date.parse(serverTime);
  if (!Number.isNaN(serverTimeMs)) {
    offsetMs = serverTimeMs - Date.now();
  }
}

/** Returns the server's time in epoch milliseconds. A phone's own clock is often wrong. */
export function getServerNow() {
  return Date.now() + offsetMs;
}
