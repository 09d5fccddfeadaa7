import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CHECK_IN_PART,
  openDraft,
  RENEWAL_PART_PREFIX,
  restoreDraft,
  setRecentSubmission,
  showStep,
  updateVehicle,
  useOnboardingStore,
} from '../../stores/onboardingStore';
import { showError } from '../../stores/toastStore';
import { listPartsToSubmit, listSteps } from '../../utils/onboardingSteps';
import { parseVehicle, PLATE_LENGTH } from '../../utils/ride/vehicle';
import { useFormValidation } from '../common/useFormValidation';

function getCaptureRoute(part) {
  if (part === CHECK_IN_PART) {
    return ['CheckIn'];
  }
  if (part.startsWith(RENEWAL_PART_PREFIX)) {
    return ['Renewal', { document: part.slice(RENEWAL_PART_PREFIX.length) }];
  }
  return ['Onboarding'];
}

/** Loads the draft at launch, and returns to it if the app was killed during a capture. */
export function useDraftRestoration() {
  const navigation = useNavigation();

  useEffect(() => {
    restoreDraft()
      .then((part) => part && navigation.navigate(...getCaptureRoute(part)))
      .catch(showError);
  }, [navigation]);
}

/** Returns a function that opens the steps for the required parts, plus an optional part. */
export function useOpenOnboarding(profile) {
  const navigation = useNavigation();

  return function openOnboarding(chosenPart) {
    openDraft(listPartsToSubmit(profile, chosenPart), profile.vehicle);
    navigation.navigate('Onboarding');
  };
}

/**
 * The system's back action returns to the previous step, and leaves only from the first. A step
 * opened with `editStep` continues to the summary instead of the step after it.
 */
export function useOnboardingSteps() {
  const { parts, stepIndex } = useOnboardingStore();
  const [editedStep, setEditedStep] = useState(null);
  const steps = listSteps(parts);
  const step = steps[stepIndex];

  usePreventRemove(stepIndex > 0, () => {
    // The step being left may now be invalid, so it must be validated again.
    setEditedStep(null);
    showStep(steps[stepIndex - 1]);
  });

  function editStep(chosenStep) {
    setEditedStep(chosenStep);
    showStep(chosenStep);
  }

  function showNextStep() {
    showStep(step === editedStep ? 'summary' : steps[stepIndex + 1]);
  }

  return { step, editStep, showNextStep };
}

/** True from approval until the driver goes online. */
export function useIsNewlyApproved(profile) {
  const hasRecentSubmission = useOnboardingStore((state) => state.hasRecentSubmission);
  const isOnline = profile?.online;

  useEffect(() => {
    if (isOnline && useOnboardingStore.getState().hasRecentSubmission) {
      setRecentSubmission(false);
    }
  }, [isOnline]);

  return hasRecentSubmission && profile?.verification === 'approved' && !isOnline;
}

/** `onInvalid` receives the vehicle, in which each invalid field is falsy. */
export function useVehicleForm({ onValid, onInvalid }) {
  const { t } = useTranslation();
  const vehicle = useOnboardingStore((state) => state.vehicle);
  const parsedVehicle = { ...parseVehicle(vehicle), colour: vehicle.colour };
  const { getFieldError, validateForm } = useFormValidation(
    Object.fromEntries(
      Object.entries(parsedVehicle).map(([field, value]) => [
        field,
        !value && t(`onboarding.vehicle.errors.${field}`, PLATE_LENGTH),
      ]),
    ),
  );

  function submitVehicle() {
    if (validateForm()) {
      updateVehicle(parsedVehicle);
      onValid();
    } else {
      onInvalid(parsedVehicle);
    }
  }

  return { vehicle, updateVehicle, getFieldError, submitVehicle };
}
