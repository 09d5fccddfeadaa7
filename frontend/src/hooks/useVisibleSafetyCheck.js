import { useEffect } from 'react';

import { reopenSafetyCheck, useSafetyCheckStore } from '../stores/safetyCheckStore';
import { useSafetyState } from './useSafetyState';

const DISMISSAL_DURATION_MS = 30_000;

/** Dismissing a check does not answer it: it returns after DISMISSAL_DURATION_MS. */
export function useVisibleSafetyCheck() {
  const check = useSafetyState()?.check;
  const dismissedCheckId = useSafetyCheckStore((state) => state.dismissedCheckId);

  useEffect(() => {
    const timer = dismissedCheckId && setTimeout(reopenSafetyCheck, DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dismissedCheckId]);

  return check && check.id !== dismissedCheckId ? check : null;
}
