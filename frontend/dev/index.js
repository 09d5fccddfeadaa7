import { registerRootComponent } from 'expo';

import { startApp } from '../src/startApp';
import { createFakeBattery } from './fakes/battery';
import {
  browserFileSharing,
  browserSecureStorage,
  createBrowserSocket,
  silentAlarm,
  silentHaptics,
} from './fakes/browserAdapters';
import { sampleCamera } from './fakes/camera';
import { openFakeCheckout } from './fakes/checkout';
import { FakeMap } from './fakes/FakeMap';
import { createPreviewLocation } from './fakes/location';
import { createFakeNotifications } from './fakes/notifications';
import { followVehicle } from './followVehicle';
import { Preview } from './Preview';

const searchParams = new URLSearchParams(window.location.search);
const location = createPreviewLocation(searchParams);

startApp({
  apiUrl: searchParams.get('server') ?? `http://${window.location.hostname}:8000`,
  MapView: FakeMap,
  location,
  camera: sampleCamera,
  battery: createFakeBattery({ percent: Number(searchParams.get('battery') ?? 100) }),
  secureStorage: browserSecureStorage,
  createSocket: createBrowserSocket,
  haptics: silentHaptics,
  alarm: silentAlarm,
  fileSharing: browserFileSharing,
  openCheckout: openFakeCheckout,
  notifications: createFakeNotifications({
    permission: searchParams.get('notifications') ?? 'granted',
  }),
});
followVehicle(location);
registerRootComponent(Preview);
