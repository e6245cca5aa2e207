import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from './Typography';
import { spacing } from '../../theme/metrics';

/** Keeps its height without a message, so that an error does not move the form. */
export function FieldError({
  message,
  trailing,
}: {
  message: string | null;
  trailing?: ReactNode;
}) {
  return (
    <View style={styles.row}>
      <Typography variant="caption" color="danger" style={styles.message}>
        {message}
      </Typography>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 28,
    paddingTop: spacing.xs,
    paddingBottom: 6,
  },
  message: { flex: 1 },
});
