import { setDevice } from '../../src/services/device';
import { createFakeBattery } from '../fakes/battery';
import { browserSecureStorage, silentAlarm, silentHaptics } from '../fakes/browserAdapters';
import { sampleCamera } from '../fakes/camera';
import { FakeMap } from '../fakes/FakeMap';
import { createFakeLocation } from '../fakes/location';
import { createFakeNotifications } from '../fakes/notifications';
import { createIdleSocket } from './cannedServer';

/** @param {{permission?: import('../../src/services/device').Permission}} options */
export function installGalleryDevice({ permission = 'granted' }) {
  setDevice({
    apiUrl: window.location.origin,
    MapView: FakeMap,
    location: createFakeLocation({ permission }),
    camera: { ...sampleCamera, requestPermission: async () => permission },
    battery: createFakeBattery(),
    secureStorage: browserSecureStorage,
    createSocket: createIdleSocket,
    haptics: silentHaptics,
    alarm: silentAlarm,
    openCheckout: async () => {},
    notifications: createFakeNotifications({ permission }),
  });
}
