import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android's back button call `onBack` instead of navigating, while the caller is mounted. */
export function useHardwareBack(onBack) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
