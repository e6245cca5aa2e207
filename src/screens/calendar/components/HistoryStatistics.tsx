import { useTranslation } from 'react-i18next';

import { usePlannerState } from '../../../application/PlannerContext';
import { selectCurrentStreak } from '../../../application/selectors';
import { StatisticTiles } from '../../../components/common/StatisticTiles';
import type { MonthKey } from '../../../domain/dates';
import { computeCompletion } from '../../../domain/history';
import { computeBestStreak } from '../../../domain/streaks';

export function HistoryStatistics({ month }: { month: MonthKey }) {
  const { t } = useTranslation();
  const dailyGoalsByMonth = usePlannerState((state) => state.data.dailyGoalsByMonth);
  const currentStreak = usePlannerState(selectCurrentStreak);
  const bestStreak = computeBestStreak(dailyGoalsByMonth);
  const { doneCount } = computeCompletion(dailyGoalsByMonth[month] ?? []);
  return (
    <StatisticTiles
      tiles={[
        { label: t('history.doneThisMonth'), value: doneCount },
        { label: t('history.currentStreak'), value: currentStreak },
        { label: t('history.bestStreak'), value: bestStreak },
      ]}
    />
  );
}
