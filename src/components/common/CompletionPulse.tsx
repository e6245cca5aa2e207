import { useEffect, useRef, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { timings } from '../../theme/motion';

const PEAK_SCALE = 1.22;

/** Pulses its content once when `isComplete` changes to true. */
export function CompletionPulse({
  isComplete,
  children,
}: {
  isComplete: boolean;
  children: ReactNode;
}) {
  const scale = useSharedValue(1);
  const wasCompleteRef = useRef(isComplete);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isComplete && !wasCompleteRef.current) {
      scale.set(withSequence(withTiming(PEAK_SCALE, timings.fast), withTiming(1, timings.slow)));
    }
    wasCompleteRef.current = isComplete;
  }, [isComplete, scale]);

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
