import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { radii, spacing } from '../../theme/metrics';
import { timings } from '../../theme/motion';
import { selectStyles } from '../../theme/selectStyles';
import { createThemedStyles } from '../../theme/ThemeContext';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 80;

interface BottomSheetProps {
  onClose: () => void;
  /** Gives the sheet its full height and leaves scrolling to a list in `children`. */
  hasList?: boolean;
  /** Set if `children` has an auto-focused field. Otherwise the sheet dismisses the keyboard. */
  hasAutoFocus?: boolean;
  children: ReactNode;
}

/** Covers its parent. It is not a native modal, so it can open on top of one. */
export function BottomSheet({ onClose, hasList, hasAutoFocus, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useAndroidBack(onClose);
  useEffect(() => {
    if (!hasAutoFocus) Keyboard.dismiss();
  }, [hasAutoFocus]);
  useEffect(() => offset.set(withTiming(0, timings.slow)), [offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      // The sheet also returns after a dismissal, which unsaved changes can block.
      offset.set(withTiming(0, timings.slow));
    });

  return (
    <View style={StyleSheet.absoluteFill} accessibilityViewIsModal onAccessibilityEscape={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View style={[selectStyles(styles, 'sheet', { fullHeight: hasList }), sheetStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View style={styles.handleArea} testID="sheet-handle">
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          {hasList ? (
            <View style={[styles.content, styles.fullHeight]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={styles.scrim}
        />
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  // Drawn above the scrim, which follows it so that a screen reader reaches the content first.
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  fullHeight: { flex: 1 },
  handleArea: { alignItems: 'center', paddingVertical: spacing.md },
  handle: {
    width: 44,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
}));
