import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDevice } from '../services/device';
import { listSteps } from '../utils/onboardingSteps';

const EMPTY_DRAFT = {
  /** The document parts that this submission holds. */
  parts: [],
  stepIndex: 0,
  /** @type {Record<string, string>} By part. */
  photoIds: {},
  vehicle: { type: null, model: '', plate: '' },
  /** Set while the camera is open, which is when Android is most likely to kill the app. */
  capturingPart: null,
  /** True from an upload until the driver next goes online. */
  hasRecentSubmission: false,
};

/** A driver's unsent documents. Every change is persisted; restoreDraft() loads them. */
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

/** Cancelling the camera keeps the previous photo. */
export async function captureDraftPhoto(part) {
  // The persist middleware's setState resolves once the state is stored.
  await setState({ capturingPart: part });
  await completeCapture(part, getDevice().camera.capturePhoto(part));
}

/** Resolves to true if the app was killed while the camera was open. */
export async function restoreDraft() {
  await useOnboardingStore.persist.rehydrate();
  const { capturingPart } = getState();
  if (capturingPart) {
    await completeCapture(capturingPart, getDevice().camera.recoverPhoto());
  }
  return capturingPart !== null;
}

export function setRecentSubmission(hasRecentSubmission) {
  setState({ hasRecentSubmission });
}

export function discardDraft() {
  setState(EMPTY_DRAFT);
  getDevice().camera.deleteAllPhotos();
}
