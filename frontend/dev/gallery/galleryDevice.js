import { createFakeBattery } from '../fakes/battery';
import {
  browserFileSharing,
  browserSecureStorage,
  silentAlarm,
  silentHaptics,
} from '../fakes/browserAdapters';
import { sampleCamera } from '../fakes/camera';
import { FakeMap } from '../fakes/FakeMap';
import { createFakeLocation } from '../fakes/location';
import { createFakeNotifications } from '../fakes/notifications';
import { createIdleSocket } from './stubServer';

/** @param {import('./prepareState').GalleryState} state */
export function createGalleryDevice({ permission = 'granted', location, fileSharing }) {
  return {
    apiUrl: window.location.origin,
    MapView: FakeMap,
    location: createFakeLocation({ permission, ...location }),
    camera: { ...sampleCamera, requestPermission: async () => permission },
    battery: createFakeBattery(),
    secureStorage: browserSecureStorage,
    createSocket: createIdleSocket,
    haptics: silentHaptics,
    alarm: silentAlarm,
    fileSharing: { ...browserFileSharing, ...fileSharing },
    openCheckout: async () => {},
    notifications: createFakeNotifications({ permission }),
  };
}
