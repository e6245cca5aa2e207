import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '../../../components/common/Typography';
import { radii, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/ThemeContext';

interface IllustrationCardProps {
  leading?: ReactNode;
  overline?: string;
  title: string;
  indent?: number;
  children?: ReactNode;
}

export function IllustrationCard({
  leading,
  overline,
  title,
  indent = 0,
  children,
}: IllustrationCardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, { marginLeft: indent }]}>
      {leading}
      <View style={styles.text}>
        {overline && (
          <Typography variant="overline" color="textSecondary" allowFontScaling={false}>
            {overline}
          </Typography>
        )}
        <Typography variant="label" allowFontScaling={false}>
          {title}
        </Typography>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  text: { flex: 1, gap: spacing.xs },
}));
