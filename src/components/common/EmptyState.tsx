import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from './BrandMark';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';
import { useIsCompact } from '../../hooks/useIsCompact';
import { radii, spacing } from '../../theme/metrics';
import { selectStyles } from '../../theme/selectStyles';
import { createThemedStyles } from '../../theme/ThemeContext';

interface EmptyStateProps {
  /** Defaults to the app's mark. */
  icon?: IconName;
  title: string;
  message: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const badgeSize = isCompact ? 60 : 92;
  return (
    <View style={selectStyles(styles, 'container', { compact: isCompact })}>
      <View style={[styles.badge, { width: badgeSize, height: badgeSize }]}>
        {icon ? (
          <Icon name={icon} size={badgeSize * 0.42} />
        ) : (
          <BrandMark size={badgeSize * 0.48} />
        )}
      </View>
      <Typography role="heading" variant={isCompact ? 'title' : 'heading'} isCentered>
        {title}
      </Typography>
      <Typography variant={isCompact ? 'chip' : 'body'} color="textSecondary" isCentered>
        {message}
      </Typography>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm, paddingVertical: spacing.xl, paddingHorizontal: spacing.xs },
  compact: { gap: spacing.xs, paddingTop: spacing.lg, paddingHorizontal: 0 },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  actions: { gap: spacing.xs, marginTop: spacing.sm, marginBottom: -spacing.sm },
}));
