import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const DEFAULT_WINDOW = Dimensions.get('window');

/** Gives every test of the enclosing `describe` a window of 360 by 640. */
export function simulateShortScreen() {
  beforeEach(() => Dimensions.set({ window: { ...DEFAULT_WINDOW, width: 360, height: 640 } }));
  afterEach(() => act(() => Dimensions.set({ window: DEFAULT_WINDOW })));
}
