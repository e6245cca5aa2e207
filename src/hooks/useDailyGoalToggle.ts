import { useTranslation } from 'react-i18next';

import { useActions } from '../application/PlannerContext';
import { playLightHaptic, playSuccessHaptic } from '../components/common/haptics';
import { showToast } from '../components/common/toast';
import type { DailyGoalReference } from '../domain/dailyGoals';
import { PROGRESS_STEP } from '../domain/progress';

/** Returns a toggle that also offers, but never applies, progress on the linked goal. */
export function useDailyGoalToggle(): (dailyGoal: DailyGoalReference) => void {
  const { t } = useTranslation();
  const { toggleDailyGoal, incrementGoalProgress } = useActions();

  return (dailyGoal) => {
    const result = toggleDailyGoal(dailyGoal);
    if (result?.isDayComplete) playSuccessHaptic();
    else playLightHaptic();

    const goal = result?.advanceableGoal;
    if (!goal) return;
    showToast({
      message: t('today.progressOffer', { title: goal.title }),
      action: {
        label: t('today.progressOfferAction', { step: PROGRESS_STEP }),
        onPress: () => {
          const progress = incrementGoalProgress(goal.id);
          if (progress === null) return;
          showToast({ message: t('today.progressApplied', { title: goal.title, progress }) });
        },
      },
    });
  };
}
