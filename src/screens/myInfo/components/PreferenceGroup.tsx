import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '../../../components/common/SectionTitle';
import { Typography } from '../../../components/common/Typography';
import { spacing } from '../../../theme/metrics';

interface PreferenceGroupProps {
  title: string;
  footer?: string;
  children: ReactNode;
}

export function PreferenceGroup({ title, footer, children }: PreferenceGroupProps) {
  return (
    <View style={styles.group}>
      <View style={styles.inset}>
        <SectionTitle>{title}</SectionTitle>
      </View>
      {children}
      {footer && (
        <Typography variant="caption" color="textSecondary" style={styles.inset}>
          {footer}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
});
