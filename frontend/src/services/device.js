/**
 * The adapters that differ between a phone, the browser preview and tests.
 *
 * @typedef {object} Device
 * @property {string} apiUrl Origin of the server, without a trailing slash.
 * @property {import('react').ComponentType<any>} MapView
 * @property {LocationAdapter} location
 * @property {CameraAdapter} camera
 * @property {BatteryAdapter} battery
 * @property {SecureStorage} secureStorage
 * @property {(url: string, token: string) => WebSocket} createSocket
 * @property {Haptics} haptics
 * @property {Alarm} alarm
 * @property {(checkoutUrl: string) => Promise<unknown>} openCheckout Rejects without a UPI app.
 * @property {NotificationAdapter} notifications
 *
 * @typedef {'granted' | 'denied' | 'undetermined'} Permission
 * @typedef {{lat: number, lng: number, heading: ?number, accuracyM: ?number, timestamp: number}} Position
 *
 * @typedef {object} LocationAdapter
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {() => Promise<Permission>} getBackgroundPermission
 * @property {() => Promise<Permission>} requestBackgroundPermission
 * @property {() => Promise<Position>} getCurrentPosition
 * @property {(listener: (positions: Position[]) => Promise<void>) => void} setPositionListener
 * @property {(notification: {title: string, body: string}) => Promise<void>} startUpdates
 * @property {() => Promise<void>} stopUpdates
 *
 * @typedef {object} CameraAdapter Photos stay on the phone, under an ID, until they are deleted.
 * @property {() => Promise<Permission>} requestPermission
 * @property {(part: string) => Promise<string | null>} capturePhoto Null if she cancels.
 * @property {() => Promise<string | null>} recoverPhoto The photo taken while the app was killed.
 * @property {(photoId: string) => string} getPhotoUri
 * @property {(photoId: string) => Promise<unknown>} readFormValue The photo as a FormData value.
 * @property {(photoId: string) => void} deletePhoto
 * @property {() => void} deleteAllPhotos
 *
 * @typedef {object} NotificationAdapter Local notifications, shown only in the background.
 * @property {() => Promise<Permission>} getPermission
 * @property {(options: {channelName: string}) => Promise<Permission>} requestPermission
 * @property {(notification: {id: string, title: string, body: string}) => Promise<void>} showNotification
 * @property {(id: string) => Promise<void>} dismissNotification
 *
 * @typedef {object} BatteryAdapter
 * @property {() => Promise<{percent: ?number, isCharging: boolean}>} getStatus
 *
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 *
 * @typedef {Record<'startSound' | 'stopSound', () => void>} Alarm Loops, also in silent mode.
 * @typedef {Record<
 *   'playSelection' | 'playSuccess' | 'playError' | 'playAlert' | 'playHeavyImpact',
 *   () => void,
 * >} Haptics
 */

/** @type {Device | undefined} */
let currentDevice;

/**
 * An entry point calls this before anything else. The device is module state, not React context,
 * because a background location task runs without a mounted view.
 *
 * @param {Device} device
 */
export function setDevice(device) {
  currentDevice = device;
}

/** @returns {Device} */
export function getDevice() {
  if (!currentDevice) {
    throw new Error('getDevice() requires that the entry point has called setDevice(device)');
  }
  return currentDevice;
}
