import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { BackToTodayButton } from './components/BackToTodayButton';
import { DailyGoalComposer } from './components/DailyGoalComposer';
import { DailyGoalRow } from './components/DailyGoalRow';
import { DailyShortcuts } from './components/DailyShortcuts';
import { DayCard } from './components/DayCard';
import { EmptyDay } from './components/EmptyDay';
import { usePlannerState } from '../../application/PlannerContext';
import { selectDailyGoals, selectShownDate } from '../../application/selectors';
import { IconButton } from '../../components/common/IconButton';
import { TabScreen, useTabContentStyle } from '../../components/layout/TabScreen';
import type { DailyGoal } from '../../domain/schemas';
import { spacing } from '../../theme/metrics';

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlatList<DailyGoal>>(null);
  const today = usePlannerState((state) => state.today);
  const date = usePlannerState(selectShownDate);
  const items = usePlannerState((state) => selectDailyGoals(state, selectShownDate(state)));
  const isToday = date === today;
  useScrollToTop(listRef);

  const header = (
    <View style={styles.header}>
      <DayCard date={date} today={today} />
      {/* Hidden, not unmounted, so that typed text survives a look at another day. */}
      <View style={!isToday && styles.hidden}>
        <DailyGoalComposer />
        <DailyShortcuts today={today} />
      </View>
      {!isToday && <BackToTodayButton />}
    </View>
  );

  return (
    <TabScreen
      icon="checkbox"
      title={t('tabs.Today')}
      headerActions={
        <IconButton
          isOutlined
          icon="calendar-outline"
          label={t('history.openCalendar')}
          onPress={() => navigation.navigate('Calendar')}
        />
      }
    >
      <FlatList
        ref={listRef}
        data={items}
        renderItem={({ item, index }) => (
          <DailyGoalRow
            item={item}
            isEditable={date >= today}
            isFirst={index === 0}
            isLast={index === items.length - 1}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyDay isToday={isToday} />}
        // On Android, clipping the header would blur its text field.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useTabContentStyle()}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  hidden: { display: 'none' },
});
