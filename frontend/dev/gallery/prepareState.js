import { setDevice } from '../../src/services/device';
import { saveSessionToken } from '../../src/services/storage/sessionToken';
import { stopTracking } from '../../src/services/tracking/tracking';
import { startApp } from '../../src/startApp';
import { useOnboardingStore } from '../../src/stores/onboardingStore';
import { resetAppState } from '../../test/support/resetAppState';
import { createGalleryDevice } from './galleryDevice';
import { setReplies } from './stubServer';

/**
 * @typedef {object} GalleryState
 * @property {object} [user] The signed-in user; absent for a fresh install.
 * @property {object} [ride] The user's current ride.
 * @property {object} [replies] Response bodies by route, such as `GET /rides`.
 * @property {import('../../src/services/device').Permission} [permission] For every permission.
 * @property {object} [location] Options of createFakeLocation().
 * @property {object} [fileSharing] Methods that replace those of browserFileSharing.
 * @property {string} [linkPath] The path of the link that opens the app.
 * @property {(() => Promise<unknown>)[]} [steps] Interactions that lead from the first screen to the state.
 */

/**
 * Sets up the device and the replies for a launch. The app must be unmounted.
 *
 * @param {GalleryState} state
 */
export async function prepareState(state) {
  const { user, ride = null, replies, linkPath = '' } = state;
  await stopTracking();
  window.history.replaceState(null, '', `#${linkPath}`);
  localStorage.clear();
  sessionStorage.clear();
  resetAppState();
  useOnboardingStore.setState(useOnboardingStore.getInitialState());
  const device = createGalleryDevice(state);
  // saveSessionToken() writes to the device's storage before the launch.
  setDevice(device);
  setReplies({
    'GET /me': user,
    'GET /rides/current': ride,
    'GET /rides/ride-1': ride,
    ...replies,
  });
  if (user) {
    await saveSessionToken('gallery-token');
  }
  await startApp(device);
}
