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
 * @property {FileSharingAdapter} fileSharing
 *
 * @typedef {'granted' | 'denied' | 'undetermined'} Permission
 *
 * @typedef {object} Position
 * @property {number} lat
 * @property {number} lng
 * @property {?number} heading Null when the phone has measured none.
 * @property {?number} accuracyM
 * @property {number} timestamp The fix's own time; read it with calculateFixAgeMs().
 *
 * @typedef {object} UpdateRequest
 * @property {number} intervalMs Android only; iOS delivers about one position a second.
 * @property {{title: string, body: string}} notification Shown by Android while updates run.
 *
 * @typedef {object} LocationAdapter
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {() => Promise<Permission>} getBackgroundPermission
 * @property {() => Promise<Permission>} requestBackgroundPermission
 * @property {() => Promise<boolean>} hasServicesEnabled
 * @property {() => Promise<boolean>} requestServices Shows Android's dialog or opens the Settings
 *   of iOS, so only a button may call it. Resolves with whether services are now enabled.
 * @property {() => Promise<Position | null>} getLastKnownPosition Of any age. Never rejects.
 * @property {() => Promise<Position>} getCurrentPosition Shows no dialog; rejects with services off.
 * @property {(listener: (positions: Position[]) => Promise<void>) => void} setPositionListener
 * @property {(request: UpdateRequest) => Promise<void>} startUpdates Also changes running updates.
 * @property {() => Promise<void>} stopUpdates
 *
 * @typedef {object} CameraAdapter Photos stay on the phone, under an ID, until they are deleted.
 * @property {() => Promise<Permission>} requestPermission
 * @property {(part: string) => Promise<string | null>} capturePhoto Null if the user cancels.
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
 * @typedef {{uri: string, fileName: string}} DownloadedFile
 *
 * @typedef {object} FileSharingAdapter
 * @property {(request: {url: string, headers: object, fileName: string}) => Promise<DownloadedFile>} downloadFile
 *   Rejects with an error that has `status` if the server answered.
 * @property {(file: DownloadedFile) => Promise<void>} shareCsvFile Opens the share sheet.
 * @property {() => void} deleteAllFiles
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
 * startApp() calls this before anything else. The device is module state, not React context,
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
    throw new Error('getDevice() requires that the entry point has called startApp(device)');
  }
  return currentDevice;
}
