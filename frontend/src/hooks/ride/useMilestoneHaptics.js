import { useEffect, useRef } from 'react';

import { getDevice } from '../../services/device';

const MILESTONES = ['arriving', 'arrived', 'in_trip', 'paid'];

/** Plays a haptic when the ride reaches a milestone, but not for the state found at launch. */
export function useMilestoneHaptics(ride) {
  const { haptics } = getDevice();
  const stage = ride?.payment?.status ?? ride?.status;
  const previousStage = useRef(stage);

  useEffect(() => {
    if (stage !== previousStage.current && MILESTONES.includes(stage)) {
      haptics.playSuccess();
    }
    previousStage.current = stage;
  }, [stage, haptics]);
}
