import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Skeleton } from '../../src/components/ui/Skeleton';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

it.each([
  ['pulses', false, 'infinite'],
  ['is not animated when motion is reduced', true, undefined],
])('%s', (_title, isMotionReduced, expectedIterationCount) => {
  useReducedMotion.mockReturnValue(isMotionReduced);

  render(<Skeleton />);

  const style = StyleSheet.flatten(screen.UNSAFE_getByType(Animated.View).props.style);
  expect(style.animationIterationCount).toBe(expectedIterationCount);
});
