import { useTranslation } from 'react-i18next';

import { useActions } from '../application/PlannerContext';
import { showToast } from '../components/common/toast';
import type { DailyGoal } from '../domain/schemas';

/** Returns a function that deletes the daily goal and offers Undo. */
export function useDailyGoalDeletion(): (dailyGoal: DailyGoal) => void {
  const { t } = useTranslation();
  const { deleteDailyGoal, undoDailyGoalDeletion } = useActions();

  return (dailyGoal) => {
    deleteDailyGoal(dailyGoal);
    showToast({
      message: t('common.deleted', { title: dailyGoal.text }),
      action: { label: t('common.undo'), onPress: () => undoDailyGoalDeletion(dailyGoal) },
    });
  };
}
