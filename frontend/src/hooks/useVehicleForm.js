import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateVehicle, useOnboardingStore } from '../stores/onboardingStore';
import { parseVehicle, PLATE_LENGTH } from '../utils/vehicle';

export function useVehicleForm(onValid) {
  const { t } = useTranslation();
  const vehicle = useOnboardingStore((state) => state.vehicle);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsedVehicle = parseVehicle(vehicle);

  function getFieldError(field) {
    const isShown = wasSubmitted && !parsedVehicle[field];
    return isShown ? t(`onboarding.vehicle.errors.${field}`, PLATE_LENGTH) : null;
  }

  function submitVehicle() {
    setWasSubmitted(true);
    if (Object.values(parsedVehicle).every(Boolean)) {
      updateVehicle(parsedVehicle);
      onValid();
    }
  }

  return { vehicle, updateVehicle, getFieldError, submitVehicle };
}
