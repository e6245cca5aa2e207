import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import { selectGoalTree } from '../../../application/selectors';
import type { MenuItem } from '../../../components/common/MenuCard';
import { showToast } from '../../../components/common/toast';
import { findAdjacentSiblingIds, hasAlternativeParent } from '../../../domain/goalMoves';
import type { Goal } from '../../../domain/schemas';
import type { EditorExit } from '../../../hooks/useEditorExit';

export type GoalMenuPage = 'menu' | 'move' | 'delete';

export function useGoalMenuItems(
  { id: goalId, level, parentId, title }: Goal,
  exit: EditorExit,
  showPage: (page: GoalMenuPage) => void,
): (MenuItem | false)[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addDailyGoalOnce, swapGoals } = useActions();
  const canChangeParent = usePlannerState((state) => hasAlternativeParent(state.data, goalId));
  const { previousId, nextId } = usePlannerState((state) =>
    findAdjacentSiblingIds(selectGoalTree(state), goalId, state.areaFilter),
  );

  function addToToday() {
    const result = addDailyGoalOnce({ text: title, linkedGoalId: goalId });
    if (result !== 'refused')
      showToast({ message: t(`goalMenu.todayResults.${result}`, { title }) });
  }

  return [
    {
      label: t('common.edit'),
      icon: 'pencil',
      onPress: () =>
        navigation.dispatch(StackActions.replace('GoalEditor', { goalId, level, parentId })),
    },
    level === 'detail' && {
      label: t('goalMenu.addToToday'),
      icon: 'checkbox-outline',
      onPress: () => exit.runAndExit(addToToday),
    },
    previousId !== undefined && {
      label: t('goalMenu.moveUp'),
      icon: 'arrow-up',
      onPress: () => exit.runAndExit(() => swapGoals(goalId, previousId)),
    },
    nextId !== undefined && {
      label: t('goalMenu.moveDown'),
      icon: 'arrow-down',
      onPress: () => exit.runAndExit(() => swapGoals(goalId, nextId)),
    },
    canChangeParent && {
      label: t('goalMenu.moveTo'),
      icon: 'return-down-forward',
      hasChevron: true,
      onPress: () => showPage('move'),
    },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => showPage('delete'),
    },
  ];
}
