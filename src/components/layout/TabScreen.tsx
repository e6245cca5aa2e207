import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { spacing } from '../../theme/metrics';
import { Icon, type IconName } from '../common/Icon';
import { Typography } from '../common/Typography';
import { StorageNotices } from '../planner/StorageNotices';

interface TabScreenProps {
  icon: IconName;
  title: string;
  headerActions?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ icon, title, headerActions, children }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Icon name={icon} size={22} />
        <Typography role="heading" variant="heading" style={styles.title}>
          {title}
        </Typography>
        {headerActions}
      </View>
      <View style={styles.padded}>
        <StorageNotices />
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

/** The content style of a tab's scroll view or list. */
export function useTabContentStyle() {
  return [styles.padded, { paddingBottom: useTabBarClearance() }];
}

export function TabScrollView({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView ref={scrollRef} contentContainerStyle={[useTabContentStyle(), styles.sections]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
  padded: { paddingHorizontal: spacing.screen },
  sections: { gap: spacing.md },
});
