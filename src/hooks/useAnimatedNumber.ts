import { useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';

import { timings } from '../theme/motion';

/** Starts at `target` and animates to each later value of it. */
export function useAnimatedNumber(
  target: number,
  speed: keyof typeof timings = 'slow',
): DerivedValue<number> {
  const timing = timings[speed];
  return useDerivedValue(() => withTiming(target, timing), [target, timing]);
}
