import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Draws `overlay` above `children` and hides them from screen readers while it is present. */
export function OverlayHost({ overlay, children }: { overlay: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.fill}>
      {/* Not collapsable: un-flattening the view when it becomes hidden would re-parent its content. */}
      <View style={styles.fill} aria-hidden={Boolean(overlay)} collapsable={false}>
        {children}
      </View>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
