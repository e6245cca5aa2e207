import { Icon, type IconName } from './Icon';
import { PressableRow } from './PressableRow';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { selectStyles } from '../../theme/selectStyles';
import { createThemedStyles } from '../../theme/ThemeContext';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isOutlined,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableRow
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={selectStyles(styles, 'button', { outlined: isOutlined, disabled: isDisabled })}
    >
      <Icon name={icon} size={22} color={color} />
    </PressableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  disabled: { opacity: 0.25 },
}));
