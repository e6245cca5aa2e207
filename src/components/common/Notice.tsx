import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressableRow } from './PressableRow';
import { Typography } from './Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { selectStyles } from '../../theme/selectStyles';
import { createThemedStyles } from '../../theme/ThemeContext';
import { HEADING_FONT_SCALE } from '../../theme/typography';

interface NoticeProps {
  title: string;
  message?: string;
  /** A notice with its own icon is informational; without one it is an error. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ title, message, icon, action }: NoticeProps) {
  const styles = useStyles();
  const accentColor = icon ? 'primary' : 'danger';
  // A notice can be pinned above a list, which must keep some height at the largest text size.
  const scaleLimit = { maxFontSizeMultiplier: HEADING_FONT_SCALE };
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <View role="alert" style={selectStyles(styles, 'notice', { error: !icon })}>
      <Icon name={icon ?? 'alert-circle'} color={accentColor} />
      <View style={styles.text}>
        <Typography variant="label" {...scaleLimit}>
          {title}
        </Typography>
        {message && (
          <Typography variant="caption" color="textSecondary" {...scaleLimit}>
            {message}
          </Typography>
        )}
      </View>
      {action && (
        <PressableRow label={action.label} onPress={action.onPress} style={styles.action}>
          <Typography variant="label" color={accentColor} {...scaleLimit}>
            {action.label}
          </Typography>
        </PressableRow>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  error: { backgroundColor: colors.dangerSurface },
  text: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
