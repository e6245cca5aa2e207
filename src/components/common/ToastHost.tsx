import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './Icon';
import { PressableRow } from './PressableRow';
import { hideToast, TOAST_TYPE, type ToastContent } from './toast';
import { Typography } from './Typography';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { timings } from '../../theme/motion';
import { createThemedStyles } from '../../theme/ThemeContext';
import { HEADING_FONT_SCALE } from '../../theme/typography';

function ToastMessage({ message, detail, isError, action }: ToastContent) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      {isError && <Icon name="alert-circle" color="inverseAccent" />}
      <View style={styles.text}>
        <Typography
          variant={detail ? 'label' : 'chip'}
          color="onInverseSurface"
          numberOfLines={4}
          maxFontSizeMultiplier={HEADING_FONT_SCALE}
        >
          {message}
        </Typography>
        {detail && (
          <Typography
            variant="caption"
            color="onInverseSurface"
            maxFontSizeMultiplier={HEADING_FONT_SCALE}
          >
            {detail}
          </Typography>
        )}
      </View>
      {action && (
        <PressableRow
          label={action.label}
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Typography variant="label" color="inverseAccent">
            {action.label}
          </Typography>
        </PressableRow>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still run its action.
const config = {
  [TOAST_TYPE]: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastMessage {...props} /> : null,
};

export function ToastHost() {
  const tabBarClearance = useTabBarClearance();
  const keyboardClearance = useKeyboardHeight() + useSafeAreaInsets().bottom + spacing.md;
  return (
    <Toast
      config={config}
      type={TOAST_TYPE}
      position="bottom"
      // The library avoids the keyboard on iOS only.
      avoidKeyboard={false}
      bottomOffset={Math.max(tabBarClearance, keyboardClearance)}
      animationConfig={{ type: 'timing', duration: timings.normal.duration }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  text: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
}));
