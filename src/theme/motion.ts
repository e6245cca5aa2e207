import { Easing } from 'react-native-reanimated';

// Reanimated skips these animations when the system's reduced motion setting is on.
const easing = Easing.bezier(0.25, 1, 0.5, 1);

export const timings = {
  fast: { duration: 150, easing },
  normal: { duration: 200, easing },
  slow: { duration: 350, easing },
} as const;

export const PRESSED_SCALE = 0.96;
