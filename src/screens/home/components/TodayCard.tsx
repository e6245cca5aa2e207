import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import { selectDailyGoals } from '../../../application/selectors';
import { Card } from '../../../components/common/Card';
import { Checkbox } from '../../../components/common/Checkbox';
import { Icon } from '../../../components/common/Icon';
import { PressableRow } from '../../../components/common/PressableRow';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { Typography } from '../../../components/common/Typography';
import { DayCompletionLabel } from '../../../components/planner/DayCompletionLabel';
import { computeCompletion, toCompletionPercent } from '../../../domain/history';
import { useDailyGoalToggle } from '../../../hooks/useDailyGoalToggle';
import { createShowTabAction } from '../../../navigation/routes';
import { CONTROL_HEIGHT, spacing } from '../../../theme/metrics';

export function TodayCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToday } = useActions();
  const toggleDailyGoal = useDailyGoalToggle();
  const items = usePlannerState((state) => selectDailyGoals(state, state.today));
  const completion = computeCompletion(items);
  const nextItem = items.find(({ done }) => !done);
  const hasItems = items.length > 0;
  const status = hasItems ? t('today.completion', { ...completion }) : t('today.emptyTitle');

  return (
    <Card>
      <PressableRow
        label={t('home.openToday', { status })}
        style={styles.header}
        onPress={() => {
          showToday();
          navigation.dispatch(createShowTabAction('Today'));
        }}
      >
        <SectionTitle>{t('tabs.Today')}</SectionTitle>
        <View style={styles.status}>
          {hasItems ? (
            <DayCompletionLabel completion={completion} />
          ) : (
            <Typography variant="chip" color="textSecondary">
              {status}
            </Typography>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </PressableRow>
      {hasItems && <ProgressBar percent={toCompletionPercent(completion)} />}
      {nextItem && (
        <View style={styles.nextItem}>
          <Checkbox
            label={nextItem.text}
            isChecked={false}
            onPress={() => toggleDailyGoal(nextItem)}
          />
          <Typography style={styles.nextItemText} aria-hidden>
            {nextItem.text}
          </Typography>
        </View>
      )}
      {hasItems && !nextItem && (
        <Typography color="textSecondary" style={styles.allDone}>
          {t('home.allDone')}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
  },
  status: { flex: 1, alignItems: 'flex-end' },
  nextItem: { flexDirection: 'row', alignItems: 'center', marginLeft: -9, paddingVertical: 6 },
  nextItemText: { flex: 1, paddingVertical: spacing.xs },
  allDone: { paddingVertical: spacing.lg },
});
