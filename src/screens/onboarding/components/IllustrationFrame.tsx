import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientSurface } from '../../../components/common/GradientSurface';
import { spacing } from '../../../theme/metrics';

const CANVAS_WIDTH = 300;
const CANVAS_HEIGHT = 240;

/** Centres a decorative drawing of fixed size and scales it down to the available space. */
export function IllustrationFrame({ children }: { children: ReactNode }) {
  const [scale, setScale] = useState(1);
  return (
    <GradientSurface
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        const widthRatio = (layout.width - spacing.xxl) / CANVAS_WIDTH;
        const heightRatio = (layout.height - spacing.xl) / CANVAS_HEIGHT;
        setScale(Math.min(1, widthRatio, heightRatio));
      }}
    >
      <View style={[styles.canvas, { transform: [{ scale }] }]}>{children}</View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 140, alignItems: 'center', justifyContent: 'center' },
  canvas: {
    position: 'absolute',
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    justifyContent: 'center',
    gap: spacing.md,
  },
});
