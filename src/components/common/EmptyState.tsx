import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from './BrandMark';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';
import { radii, spacing } from '../../theme/metrics';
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
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        {icon ? <Icon name={icon} size={38} /> : <BrandMark size={44} />}
      </View>
      <Typography role="heading" variant="heading" isCentered>
        {title}
      </Typography>
      <Typography color="textSecondary" isCentered>
        {message}
      </Typography>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm, paddingVertical: spacing.xl, paddingHorizontal: spacing.xs },
  badge: {
    alignSelf: 'center',
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  actions: { gap: spacing.xs, marginTop: spacing.sm, marginBottom: -spacing.sm },
}));
