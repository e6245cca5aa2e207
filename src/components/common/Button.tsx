import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';
import { BUTTON_COLORS } from '../../theme/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { selectStyles } from '../../theme/selectStyles';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { HEADING_FONT_SCALE } from '../../theme/typography';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  /** A pill for a header. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isDisabled, isBusy } = props;
  const styles = useStyles();
  const colors = useColors();
  const { background, text } = BUTTON_COLORS[variant];
  return (
    <PressableScale
      label={label}
      onPress={onPress}
      disabled={isDisabled === true || isBusy === true}
      aria-busy={isBusy}
      style={[
        selectStyles(styles, 'button', {
          textButton: variant === 'text',
          compact: isCompact,
          disabled: isDisabled,
        }),
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={text} />}
      <Typography
        variant="label"
        color={text}
        isCentered
        style={styles.label}
        maxFontSizeMultiplier={isCompact ? HEADING_FONT_SCALE : undefined}
      >
        {label}
      </Typography>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  textButton: { minHeight: MIN_TOUCH_SIZE },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.round },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
