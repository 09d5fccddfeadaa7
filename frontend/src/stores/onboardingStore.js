import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDevice } from '../services/device';
import { listSteps } from '../utils/onboardingSteps';

/** The key of the daily selfie in `photoIds`. */
export const CHECK_IN_PART = 'check_in';
/** Followed by a document's name, the key of its renewal in `photoIds`. */
export const RENEWAL_PART_PREFIX = 'renewal_';

const EMPTY_DRAFT = {
  /** The document parts that this submission holds. */
  parts: [],
  stepIndex: 0,
  /** @type {Record<string, string>} By part. */
  photoIds: {},
  vehicle: { type: null, model: '', plate: '', colour: null },
  /** Set while the camera is open, which is when Android is most likely to kill the app. */
  capturingPart: null,
  /** True from an upload until the driver next goes online. */
  hasRecentSubmission: false,
};

/** A driver's unsent photos. Every change is persisted; restoreDraft() loads them. */
export const useOnboardingStore = create(
  persist(() => EMPTY_DRAFT, {
    name: 'onboardingDraft',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

const { getState, setState } = useOnboardingStore;

/** Resumes the draft if it has the same `parts`. Otherwise starts at the first step. */
export function openDraft(parts, currentVehicle) {
  if (parts.join() !== getState().parts.join()) {
    setState({ parts, stepIndex: 0, vehicle: currentVehicle ?? getState().vehicle });
  }
}

export function showStep(step) {
  setState({ stepIndex: listSteps(getState().parts).indexOf(step) });
}

export function updateVehicle(fields) {
  setState({ vehicle: { ...getState().vehicle, ...fields } });
}

async function completeCapture(part, pendingPhotoId) {
  try {
    const photoId = await pendingPhotoId;
    if (photoId) {
      await replacePhoto(part, photoId);
    }
  } finally {
    setState({ capturingPart: null });
  }
}

async function replacePhoto(part, photoId) {
  const { photoIds } = getState();
  await setState({ photoIds: { ...photoIds, [part]: photoId } });
  if (photoIds[part]) {
    getDevice().camera.deletePhoto(photoIds[part]);
  }
}

/** Cancelling the camera keeps the previous photo. `subject` selects the front or back camera. */
export async function captureDraftPhoto(part, subject) {
  // The persist middleware's setState resolves once the state is stored.
  await setState({ capturingPart: part });
  await completeCapture(part, getDevice().camera.capturePhoto(subject));
}

export function getDraftPhotoId(part) {
  return getState().photoIds[part];
}

export function discardDraftPhoto(part) {
  const { [part]: photoId, ...photoIds } = getState().photoIds;
  if (photoId) {
    setState({ photoIds });
    getDevice().camera.deletePhoto(photoId);
  }
}

/** Resolves to the part that the camera was open for when the app was killed, or to null. */
export async function restoreDraft() {
  await useOnboardingStore.persist.rehydrate();
  const { capturingPart } = getState();
  if (capturingPart) {
    await completeCapture(capturingPart, getDevice().camera.recoverPhoto());
  }
  return capturingPart;
}

export function setRecentSubmission(hasRecentSubmission) {
  setState({ hasRecentSubmission });
}

export function discardDraft() {
  setState(EMPTY_DRAFT);
  getDevice().camera.deleteAllPhotos();
}
