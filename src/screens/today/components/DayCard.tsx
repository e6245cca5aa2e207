import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayButton } from './DayButton';
import { useActions, usePlannerState } from '../../../application/PlannerContext';
import { selectDayCompletion, selectLastSelectableDate } from '../../../application/selectors';
import { Card } from '../../../components/common/Card';
import { PeriodHeader } from '../../../components/common/PeriodHeader';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { DayCompletionLabel } from '../../../components/planner/DayCompletionLabel';
import { isSameYear, shiftDate, type DateKey } from '../../../domain/dates';
import { listWeekPage, toCompletionPercent } from '../../../domain/history';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { spacing } from '../../../theme/metrics';

export function DayCard({ date, today }: { date: DateKey; today: DateKey }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const dayPattern = useIsCompact() ? 'shortDay' : 'day';
  const { showDate } = useActions();
  const lastDate = usePlannerState(selectLastSelectableDate);
  const completion = usePlannerState((state) => selectDayCompletion(state, date));

  return (
    <Card style={styles.card}>
      <PeriodHeader
        title={formatDate(date, isSameYear(date, today) ? dayPattern : 'dayWithYear')}
        variant="title"
        previousLabel={t('today.previousDay')}
        nextLabel={t('today.nextDay')}
        hasNext={date < lastDate}
        onStep={(step) => showDate(shiftDate(date, step))}
      />
      <View style={styles.week}>
        {listWeekPage(date, today).map((weekDate) => (
          <DayButton
            key={weekDate}
            date={weekDate}
            isSelected={weekDate === date}
            isDisabled={weekDate > lastDate}
          />
        ))}
      </View>
      {completion.totalCount > 0 && (
        <View style={styles.completion}>
          <View style={styles.bar}>
            <ProgressBar percent={toCompletionPercent(completion)} />
          </View>
          <DayCompletionLabel completion={completion} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: 14 },
  week: { flexDirection: 'row' },
  completion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
  bar: { flex: 1 },
});
