import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '../../../components/common/BrandMark';
import { PressableRow } from '../../../components/common/PressableRow';
import { Typography } from '../../../components/common/Typography';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';

interface IntroductionLayoutProps {
  action: { label: string; onPress: () => void };
  notice?: ReactNode;
  children: ReactNode;
}

export function IntroductionLayout({ action, notice, children }: IntroductionLayoutProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { paddingTop: insets.top }]}
    >
      <View style={styles.header}>
        <BrandMark size={24} />
        <Typography variant="title" style={styles.fill}>
          {t('appName')}
        </Typography>
        <PressableRow label={action.label} onPress={action.onPress} style={styles.action}>
          <Typography variant="label" color="textSecondary">
            {action.label}
          </Typography>
        </PressableRow>
      </View>
      <View style={styles.notice}>{notice}</View>
      <View style={[styles.fill, { paddingBottom: insets.bottom + spacing.sm }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingHorizontal: spacing.screen,
  },
  action: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  notice: { paddingHorizontal: spacing.screen },
});
