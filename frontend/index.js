import { registerRootComponent } from 'expo';
import { Appearance } from 'react-native';

import { App } from './src/App';
import { phoneAlarm } from './src/device/alarm';
import { resolveApiUrl } from './src/device/apiUrl';
import { phoneBattery } from './src/device/battery';
import { phoneCamera } from './src/device/camera';
import { openPhoneCheckout } from './src/device/checkout';
import { phoneFileSharing } from './src/device/fileSharing';
import { phoneHaptics } from './src/device/haptics';
import { createPhoneLocation } from './src/device/location';
import { phoneNotifications } from './src/device/notifications';
import { PhoneMap } from './src/device/PhoneMap';
import { phoneSecureStorage } from './src/device/secureStorage';
import { createPhoneSocket } from './src/device/socket';
import { connectCrashReports } from './src/services/crashReports';
import { startApp } from './src/startApp';

// Android's native theme follows the system, which would darken the window behind the light screens.
Appearance.setColorScheme('light');
// Not in startApp: ErrorUtils belongs to React Native's runtime.
connectCrashReports();
startApp({
  apiUrl: resolveApiUrl(),
  MapView: PhoneMap,
  location: createPhoneLocation(),
  camera: phoneCamera,
  battery: phoneBattery,
  secureStorage: phoneSecureStorage,
  createSocket: createPhoneSocket,
  fileSharing: phoneFileSharing,
  haptics: phoneHaptics,
  alarm: phoneAlarm,
  openCheckout: openPhoneCheckout,
  notifications: phoneNotifications,
});
registerRootComponent(App);
