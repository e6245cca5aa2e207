import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompact } from '../../hooks/useIsCompact';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { FIXED_SHAPE_FONT_SCALE } from '../../theme/typography';
import { Divider } from '../common/Card';
import { PressableRow } from '../common/PressableRow';
import { Typography } from '../common/Typography';
import { StorageNotices } from '../planner/StorageNotices';

interface ModalScreenProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  headerAction?: ReactNode;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ModalScreen(props: ModalScreenProps) {
  const { title, closeLabel, onClose, headerAction, footer, children } = props;
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const frame = useSafeAreaFrame();
  const [height, setHeight] = useState(frame.height);
  // An iOS modal is a card that starts below the status bar; an Android modal fills the screen.
  const paddingTop = Platform.OS === 'ios' ? spacing.xs : insets.top;
  const bottomPadding = { paddingBottom: insets.bottom + spacing.sm };

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={frame.height - height - insets.bottom}
        style={[styles.fill, { paddingTop }]}
      >
        <View style={styles.header}>
          <PressableRow label={closeLabel} onPress={onClose} style={styles.headerSide}>
            <Typography color="textSecondary" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
              {closeLabel}
            </Typography>
          </PressableRow>
          <Typography
            role="heading"
            variant={isCompact ? 'label' : 'title'}
            isCentered
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            style={styles.fill}
          >
            {title}
          </Typography>
          <View style={styles.headerSide}>{headerAction}</View>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          <StorageNotices />
          {children}
        </ScrollView>
        {footer && <Divider />}
        {footer && <View style={[styles.content, bottomPadding]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 60,
    paddingHorizontal: spacing.screen,
  },
  headerSide: { minWidth: 68, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
