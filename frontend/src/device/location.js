import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { colors } from '../theme';

// The system keeps a task registered across an app update, so this name must not change.
const LOCATION_TASK = 'driver-location';
const MIN_MOVING_SPEED_MPS = 1;

const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.High,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // A stationary driver must keep sending pings, or the server stops sending offers.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

let positionListener;

// A background launch evaluates the bundle and mounts no view, so this must be at module scope.
TaskManager.defineTask(LOCATION_TASK, async ({ data, error }) => {
  // An error yields no position; the tracking service detects that by its timeout.
  if (!error) {
    await positionListener(data.locations.filter(isValidLocation).map(convertToPosition));
  }
});

// iOS marks invalid coordinates with a negative accuracy.
function isValidLocation({ coords }) {
  return (coords.accuracy ?? 0) >= 0;
}

// Without a heading iOS reports -1 and Android 0, so 0 means north only while the phone moves.
function hasHeading({ heading, speed }) {
  return heading > 0 || (heading === 0 && speed >= MIN_MOVING_SPEED_MPS);
}

function convertToPosition({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: hasHeading(coords) ? coords.heading : null,
    accuracyM: coords.accuracy,
    timestamp,
  };
}

async function getStatus(permissionRequest) {
  return (await permissionRequest).status;
}

// An approximate position has an error of kilometres, so tracking treats it as denied.
async function getTrackingStatus(permissionRequest) {
  const status = await getStatus(permissionRequest);
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && isApproximate ? 'denied' : status;
}

async function requireServices() {
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new Error('Reading the position requires enabled location services');
  }
}

/** @returns {import('../services/device').LocationAdapter} */
export function createPhoneLocation() {
  return {
    getPermission: () => getStatus(Location.getForegroundPermissionsAsync()),
    requestPermission: () => getStatus(Location.requestForegroundPermissionsAsync()),
    getBackgroundPermission: () => getTrackingStatus(Location.getBackgroundPermissionsAsync()),
    requestBackgroundPermission: () =>
      getTrackingStatus(Location.requestBackgroundPermissionsAsync()),

    hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

    async requestServices() {
      if (Platform.OS === 'android') {
        // Rejects when the user declines, which the result reports.
        await Location.enableNetworkProviderAsync().catch(() => {});
      } else {
        await Linking.openSettings();
      }
      return Location.hasServicesEnabledAsync();
    },

    async getLastKnownPosition() {
      // Rejects without permission.
      const location = await Location.getLastKnownPositionAsync().catch(() => null);
      return location && isValidLocation(location) ? convertToPosition(location) : null;
    },

    async getCurrentPosition() {
      await requireServices();
      const location = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // Android's dialog pauses the activity, and the return to the foreground would reopen it.
        mayShowUserSettingsDialog: false,
      });
      return convertToPosition(location);
    },

    setPositionListener(listener) {
      positionListener = listener;
    },

    async startUpdates({ intervalMs, notification }) {
      await Location.startLocationUpdatesAsync(LOCATION_TASK, {
        ...UPDATE_OPTIONS,
        timeInterval: intervalMs,
        foregroundService: {
          notificationTitle: notification.title,
          notificationBody: notification.body,
          notificationColor: colors.accent,
        },
      });
      // With services off Android registers the task but requests no updates. This check comes
      // second because the start must reach the system before the app leaves the foreground.
      await requireServices();
    },

    async stopUpdates() {
      if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK);
      }
    },
  };
}
