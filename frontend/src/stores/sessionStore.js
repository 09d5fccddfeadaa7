import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { deleteUser, fetchUser } from '../services/api/account';
import { requestSessionRevocation } from '../services/socket/sessionRevocation';
import { clearLocalData } from '../services/storage/localData';
import {
  deleteSessionToken,
  loadSessionToken,
  saveSessionToken,
} from '../services/storage/sessionToken';
import { deleteSessionUser, loadSessionUser } from '../services/storage/sessionUser';
import {
  loadSignedInElsewhere,
  saveSignedInElsewhere,
} from '../services/storage/signedInElsewhere';
import { stopTracking } from '../services/tracking/tracking';
import { useBookingStore } from './bookingStore';
import { adoptAccountLanguage, clearPendingLanguage } from './languageStore';
import { resetMessageDrafts } from './messageDraftStore';
import { discardDraft } from './onboardingStore';
import { resetRideStore } from './rideStore';
import { closeVehicleReport } from './safetyCheckStore';
import { cancelSosConfirmation, discardSosAlert, setSosReplacedToken } from './sosStore';
import { discardPendingEnd } from './tripEndStore';

/** @typedef {import('../services/api/apiTypes').components['schemas']['UserView']} User */

export const useSessionStore = create(() => ({
  /** @type {'restoring' | 'restoreFailed' | 'signedOut' | 'registering' | 'signedIn'} */
  status: 'restoring',
  /** @type {string | null} */
  token: null,
  /** @type {User | null} */
  user: null,
  /** @type {Error | null} */
  restoreError: null,
  isSigningOut: false,
  /** Whether a deletion request got no response. A later 401 then means that it succeeded. */
  isDeletionUnconfirmed: false,
  /** True from a sign-out that another phone's sign-in caused, until the driver has read why. */
  isSignedInElsewhere: false,
}));

const { setState } = useSessionStore;

function setSession({ token, user }) {
  setState({ status: user ? 'signedIn' : 'registering', token, user });
}

async function resumeSession(token) {
  const storedUser = await loadSessionUser();
  if (storedUser) {
    setSession({ token, user: storedUser });
    // After a failure, startUserSync() reloads the user when the socket connects.
    fetchUser().then(applyUser, () => {});
  } else {
    setSession({ token, user: await fetchUser() });
  }
}

export async function restoreSession() {
  setState({ status: 'restoring', restoreError: null });
  try {
    const token = await loadSessionToken();
    if (token) {
      await resumeSession(token);
    } else {
      setState({ status: 'signedOut', isSignedInElsewhere: await loadSignedInElsewhere() });
    }
  } catch (error) {
    // useSessionLifecycle ends the session on any 401.
    if (error.status !== 401) {
      setState({ status: 'restoreFailed', restoreError: error });
    }
  }
}

/** @param {{token: string, user: User | null}} session `user` is null until registration. */
export async function startSession({ token, user }) {
  resetUserStores();
  await deleteSessionUser();
  await saveSessionToken(token);
  if (user) {
    await adoptAccountLanguage(user.language);
    await setSosReplacedToken(undefined);
  }
  setSession({ token, user });
}

/** @param {User} user */
export function completeRegistration(user) {
  setState({ status: 'signedIn', user });
}

/** @param {User | null} user Ignored unless it is the current user: a response can outlive its session. */
export function applyUser(user) {
  const currentUser = useSessionStore.getState().user;
  if (user && user.id === currentUser?.id && replaceEqualDeep(currentUser, user) !== currentUser) {
    setState({ user });
  }
}

/** Removes the session and its data from this phone. An SOS alert stays, to be sent after sign-in. */
export async function endSession() {
  await deleteSessionToken();
  setState({
    status: 'signedOut',
    token: null,
    user: null,
    isSigningOut: false,
    isDeletionUnconfirmed: false,
  });
  resetUserStores();
  await deleteSessionUser();
  await clearPendingLanguage();
  await stopTracking();
  await clearLocalData();
}

/** Ends a session that another phone's sign-in replaced. A queued SOS keeps its token. */
export async function endReplacedSession() {
  await setSignedInElsewhere(true);
  const token = await loadSessionToken();
  // The socket and a request can both report the replacement, and the first deletes the token.
  if (token) {
    await setSosReplacedToken(token);
  }
  await endSession();
}

export function setSignedInElsewhere(isSignedInElsewhere) {
  setState({ isSignedInElsewhere });
  return saveSignedInElsewhere(isSignedInElsewhere);
}

export async function signOut() {
  setState({ isSigningOut: true });
  await requestSessionRevocation(useSessionStore.getState().token);
  discardSosAlert();
  await endSession();
}

export async function deleteAccount() {
  // The server closes the socket before it responds, which must not look like a lost session.
  setState({ isSigningOut: true });
  try {
    await ensureUserIsDeleted();
  } catch (error) {
    setState({ isSigningOut: false });
    throw error;
  }
  discardSosAlert();
  await endSession();
}

async function ensureUserIsDeleted() {
  try {
    await deleteUser();
  } catch (error) {
    if (error.isOutcomeUnknown) {
      setState({ isDeletionUnconfirmed: true });
    }
    if (!useSessionStore.getState().isDeletionUnconfirmed || !(await isSessionRevoked())) {
      throw error;
    }
  }
}

function isSessionRevoked() {
  return fetchUser().then(
    () => false,
    (error) => error.status === 401,
  );
}

// Also runs when a session starts: a response that was in flight at sign-out can refill a store.
function resetUserStores() {
  resetRideStore();
  discardPendingEnd();
  cancelSosConfirmation();
  closeVehicleReport();
  resetMessageDrafts();
  discardDraft();
  useBookingStore.getState().resetBooking();
}

/** Returns the signed-in user, or null. */
export function useUser() {
  return useSessionStore((state) => state.user);
}
