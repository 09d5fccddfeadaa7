import { saveSessionToken } from '../../src/services/sessionToken';
import { connectTracking, stopTracking } from '../../src/services/tracking';
import { useOnboardingStore } from '../../src/stores/onboardingStore';
import { connectTripEnd } from '../../src/stores/tripEndStore';
import { resetAppState } from '../../test/support/resetAppState';
import { setReplies } from './cannedServer';
import { installGalleryDevice } from './galleryDevice';

/**
 * @typedef {object} GalleryState
 * @property {object} [user] The signed-in user; absent for a fresh install.
 * @property {object} [ride] Her current ride.
 * @property {object} [replies] Response bodies by route, such as `GET /rides`.
 * @property {import('../../src/services/device').Permission} [permission] For every permission.
 * @property {string} [linkPath] The path of the link that opens the app.
 * @property {(() => Promise<unknown>)[]} [steps] What leads from the first screen to the state.
 */

/**
 * Sets up the device and the replies for a launch. The app must be unmounted.
 *
 * @param {GalleryState} state
 */
export async function prepareState({ user, ride = null, replies, permission, linkPath = '' }) {
  await stopTracking();
  window.history.replaceState(null, '', `#${linkPath}`);
  localStorage.clear();
  sessionStorage.clear();
  resetAppState();
  useOnboardingStore.setState(useOnboardingStore.getInitialState());
  installGalleryDevice({ permission });
  setReplies({
    'GET /me': user,
    'GET /rides/current': ride,
    'GET /rides/ride-1': ride,
    ...replies,
  });
  if (user) {
    await saveSessionToken('gallery-token');
  }
  connectTracking();
  connectTripEnd();
}
