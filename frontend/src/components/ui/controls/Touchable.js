import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from '../../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Base of every tappable element: it fades while pressed, and shrinks unless motion is reduced. */
export function Touchable({ style, ...pressableProps }) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();

  const feedbackStyle = {
    opacity: isPressed ? motion.pressOpacity : 1,
    transform: [{ scale: isPressed && !isMotionReduced ? motion.pressScale : 1 }],
    transitionProperty: ['opacity', 'transform'],
    transitionDuration: motion.pressMs,
  };

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
