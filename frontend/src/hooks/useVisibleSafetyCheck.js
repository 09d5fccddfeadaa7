import { useEffect, useState } from 'react';

import { useSafetyState } from './useSafetyState';

const DISMISSAL_DURATION_MS = 30_000;

/** Dismissing a check does not answer it: it returns after DISMISSAL_DURATION_MS. */
export function useVisibleSafetyCheck() {
  const check = useSafetyState()?.check;
  const [dismissedCheckId, setDismissedCheckId] = useState(null);

  useEffect(() => {
    const timer =
      dismissedCheckId && setTimeout(() => setDismissedCheckId(null), DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dismissedCheckId]);

  return {
    check: check && check.id !== dismissedCheckId ? check : null,
    dismissCheck: () => setDismissedCheckId(check.id),
  };
}
