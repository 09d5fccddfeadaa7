import { useEffect } from 'react';

import { hideToast, useToastStore } from '../../stores/toastStore';
import { motion } from '../../theme';

export function useVisibleToast() {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    const timer = toast && setTimeout(hideToast, motion.toastVisibleMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return { toast, hideToast };
}
