import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useColors } from '../../theme/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  percent: number;
  size: number;
  strokeWidth: number;
  tint?: string;
  trackColor?: string;
  children?: ReactNode;
}

export function ProgressRing(props: ProgressRingProps) {
  const { percent, size, strokeWidth, tint, trackColor, children } = props;
  const colors = useColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const dashOffset = useAnimatedNumber(circumference * (1 - percent / 100));
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor ?? colors.surfaceMuted} />
          <AnimatedCircle
            {...circle}
            stroke={tint ?? colors.primary}
            strokeDasharray={[circumference, circumference]}
            // A round cap would draw a dot at 0%.
            strokeLinecap={percent > 0 ? 'round' : 'butt'}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
