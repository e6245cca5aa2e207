import { View } from 'react-native';

import { CompletionPulse } from './CompletionPulse';
import { Icon } from './Icon';
import { PressableRow, type LabelledPressableProps } from './PressableRow';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { selectStyles } from '../../theme/selectStyles';
import { createThemedStyles } from '../../theme/ThemeContext';

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={selectStyles(styles, 'mark', { checked: isChecked })}>
      {isChecked && <Icon name="checkmark" size={17} color="onPrimary" />}
    </View>
  );
}

export function Checkbox({
  isChecked,
  ...pressableProps
}: LabelledPressableProps & { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <PressableRow
      role="checkbox"
      aria-checked={isChecked}
      {...pressableProps}
      style={selectStyles(styles, 'touchTarget', { disabled: pressableProps.disabled === true })}
    >
      <CompletionPulse isComplete={isChecked}>
        <CheckMark isChecked={isChecked} />
      </CompletionPulse>
    </PressableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.round,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
