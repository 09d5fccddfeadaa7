import { useEffect } from 'react';

import { useOnboardingSteps } from '../../../hooks/driver/useOnboarding';
import { useOnboardingStore } from '../../../stores/onboardingStore';
import { PhotoStep } from './PhotoStep';
import { SummaryStep } from './SummaryStep';
import { VehicleStep } from './VehicleStep';

export function OnboardingScreen({ navigation }) {
  const { step, editStep, showNextStep } = useOnboardingSteps();
  // A successful upload empties the draft.
  const isSent = useOnboardingStore().parts.length === 0;

  useEffect(() => {
    if (isSent) {
      navigation.goBack();
    }
  }, [isSent, navigation]);

  if (isSent) {
    return null;
  }
  switch (step) {
    case 'vehicle':
      return <VehicleStep onContinue={showNextStep} />;
    case 'summary':
      return <SummaryStep onEditStep={editStep} />;
    default:
      return <PhotoStep key={step} part={step} onContinue={showNextStep} />;
  }
}
