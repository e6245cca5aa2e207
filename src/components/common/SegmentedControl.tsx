import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PressableRow } from './PressableRow';
import { Typography } from './Typography';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { HEADING_FONT_SCALE } from '../../theme/typography';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; text: string; label?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const segmentPercent = 100 / options.length;
  const leftPercent = useAnimatedNumber(Math.max(0, selectedIndex) * segmentPercent);
  const indicatorStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {selectedIndex >= 0 && (
        <Animated.View style={[styles.indicator, { width: `${segmentPercent}%` }, indicatorStyle]}>
          <View style={styles.indicatorFill} />
        </Animated.View>
      )}
      {options.map((option, index) => (
        <PressableRow
          key={option.text}
          role="radio"
          label={option.label ?? option.text}
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Typography
            variant="label"
            color={index === selectedIndex ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={HEADING_FONT_SCALE}
          >
            {option.text}
          </Typography>
        </PressableRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  indicator: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  indicatorFill: { flex: 1, borderRadius: radii.control - 3, backgroundColor: colors.primary },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
