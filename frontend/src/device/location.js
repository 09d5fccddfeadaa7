import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { colors } from '../theme';

const LOCATION_TASK = 'driver-location';

const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.High,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // Android only; iOS delivers about one position a second.
  timeInterval: 1000,
  // A parked driver must keep reporting, or the server stops offering her rides.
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

function convertToPosition({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports -1 when the heading is unknown.
    heading: coords.heading >= 0 ? coords.heading : null,
    accuracyM: coords.accuracy,
    timestamp,
  };
}

async function getStatus(permissionRequest) {
  return (await permissionRequest).status;
}

// An approximate position is off by kilometres, so for tracking it counts as a refusal.
async function getTrackingStatus(permissionRequest) {
  const status = await getStatus(permissionRequest);
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && isApproximate ? 'denied' : status;
}

/** @returns {import('../services/device').LocationAdapter} */
export function createPhoneLocation() {
  return {
    getPermission: () => getStatus(Location.getForegroundPermissionsAsync()),
    requestPermission: () => getStatus(Location.requestForegroundPermissionsAsync()),
    getBackgroundPermission: () => getTrackingStatus(Location.getBackgroundPermissionsAsync()),
    requestBackgroundPermission: () =>
      getTrackingStatus(Location.requestBackgroundPermissionsAsync()),

    async getCurrentPosition() {
      return convertToPosition(
        await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      );
    },

    setPositionListener(listener) {
      positionListener = listener;
    },

    startUpdates({ title, body }) {
      return Location.startLocationUpdatesAsync(LOCATION_TASK, {
        ...UPDATE_OPTIONS,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: colors.accent,
        },
      });
    },

    async stopUpdates() {
      if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK);
      }
    },
  };
}
