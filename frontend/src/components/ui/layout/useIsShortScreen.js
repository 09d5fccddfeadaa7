import { useWindowDimensions } from 'react-native';

import { sizes } from '../../../theme';

/** True on a small phone. */
export function useIsShortScreen() {
  return useWindowDimensions().height < sizes.shortScreenHeight;
}
