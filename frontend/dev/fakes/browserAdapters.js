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

/** A browser download replaces the share sheet. */
export const browserFileSharing = {
  async downloadFile({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      const { status } = response;
      throw Object.assign(new Error(`GET ${url} returned status=${status}`), { status });
    }
    return { uri: URL.createObjectURL(await response.blob()), fileName };
  },
  async shareCsvFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
  deleteAllFiles() {},
};
