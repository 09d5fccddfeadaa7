/** sessionStorage is per tab, so two tabs can hold a passenger and a driver. */
export const browserSecureStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

/** A browser's WebSocket takes no headers, so the token is sent as a subprotocol. */
export function createBrowserSocket(url, token) {
  return new WebSocket(url, ['bearer', token]);
}

export const silentHaptics = {
  playSelection() {},
  playSuccess() {},
  playError() {},
  playAlert() {},
  playHeavyImpact() {},
};

/** Browsers block audio playback until the first user gesture. */
export const silentAlarm = {
  startSound() {},
  stopSound() {},
};
