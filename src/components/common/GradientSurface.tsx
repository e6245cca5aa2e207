import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { radii } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';

export function GradientSurface({ style, children, ...viewProps }: ViewProps) {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View {...viewProps} style={[styles.surface, { backgroundColor: colors.heroEnd }, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={colors.heroStart} />
              <Stop offset={1} stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.hero, overflow: 'hidden' },
});
