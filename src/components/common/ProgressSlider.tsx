import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playLightHaptic, playSuccessHaptic } from './haptics';
import { Typography } from './Typography';
import { PROGRESS_STEP } from '../../domain/progress';
import { MAX_PROGRESS } from '../../domain/schemas';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';

interface ProgressSliderProps {
  label: string;
  value: number;
  tint: string;
  /** Called on release, and for each step that a screen reader makes. */
  onCommit: (value: number) => void;
}

export function ProgressSlider({ label, value, tint, onCommit }: ProgressSliderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [dragValue, setDragValue] = useState<number | null>(null);
  const dragRef = useRef<{ startValue: number; hasMoved: boolean } | null>(null);
  const shownValue = dragValue ?? value;

  function commitValue(nextValue: number) {
    if (nextValue === value) return;
    if (nextValue === MAX_PROGRESS) playSuccessHaptic();
    onCommit(nextValue);
  }

  function handleValueChange(nextValue: number) {
    const drag = dragRef.current;
    if (!drag) {
      commitValue(nextValue);
      return;
    }
    drag.hasMoved = true;
    setDragValue(nextValue);
    playLightHaptic();
  }

  function handleSlidingComplete(nextValue: number) {
    const drag = dragRef.current;
    dragRef.current = null;
    setDragValue(null);
    // The native slider snaps an imported 35 to 40, which a touch without movement must not commit.
    if (drag?.hasMoved || nextValue !== drag?.startValue) commitValue(nextValue);
  }

  return (
    <View style={styles.row}>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: t('common.percent', { value: shownValue }) }}
        value={shownValue}
        maximumValue={MAX_PROGRESS}
        step={PROGRESS_STEP}
        tapToSeek
        minimumTrackTintColor={tint}
        maximumTrackTintColor={colors.activityLow}
        thumbTintColor={tint}
        onSlidingStart={(startValue) => {
          dragRef.current = { startValue, hasMoved: false };
        }}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
        style={styles.slider}
      />
      <Typography variant="caption" color="textSecondary" isNumeric style={styles.value}>
        {t('common.percent', { value: shownValue })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  value: { minWidth: 42, textAlign: 'right' },
});
