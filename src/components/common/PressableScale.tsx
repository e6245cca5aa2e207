import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { LabelledPressableProps } from './PressableRow';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { PRESSED_SCALE, timings } from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Shrinks while pressed. */
export function PressableScale({ label, style, ...pressableProps }: LabelledPressableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, timings.fast))}
      onPressOut={() => scale.set(withTiming(1, timings.fast))}
      style={[{ minHeight: MIN_TOUCH_SIZE }, style, animatedStyle]}
    />
  );
}
