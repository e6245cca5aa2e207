import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import { selectGoalNode } from '../../../application/selectors';
import { showToast } from '../../../components/common/toast';
import { isFinished } from '../../../domain/goalTree';

const ANIMATION_DURATION_MS = 1200;

/** Moves a large goal to "Completed" after its animation, and tells the user where it went. */
export function useFinishedGoalFeedback(): void {
  const { t } = useTranslation();
  const { clearJustFinishedGoal } = useActions();
  const title = usePlannerState((state) => {
    const node = selectGoalNode(state, state.justFinishedGoalId);
    return node && isFinished(node) ? node.goal.title : null;
  });

  useEffect(() => {
    if (title === null) return;
    showToast({ message: t('tree.goalFinished', { title }) });
    const timer = setTimeout(clearJustFinishedGoal, ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [title, clearJustFinishedGoal, t]);
}
