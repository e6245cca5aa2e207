import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

export const ADD_BUTTON_SIZE = 68;

export function AddButton({ isMenuOpen, onPress }: { isMenuOpen: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const degrees = useAnimatedNumber(isMenuOpen ? 45 : 0, 'normal');
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  return (
    <PressableScale
      label={t('addMenu.open')}
      aria-expanded={isMenuOpen}
      onPress={onPress}
      style={styles.button}
    >
      <Animated.View style={iconStyle}>
        <Icon name="add" size={30} color="onPrimary" />
      </Animated.View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
