import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { radii } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';

/** Decorative: adjacent text states the value. */
export function ProgressBar({ percent, tint }: { percent: number; tint?: string }) {
  const styles = useStyles();
  const colors = useColors();
  const width = useAnimatedNumber(percent);
  const fillStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));
  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.fill, { backgroundColor: tint ?? colors.primary }, fillStyle]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.round },
}));
