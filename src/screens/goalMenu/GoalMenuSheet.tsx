import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoalMenuItems, type GoalMenuPage } from './hooks/useGoalMenuItems';
import { useActions, usePlannerState } from '../../application/PlannerContext';
import { selectGoalNode } from '../../application/selectors';
import { BottomSheet } from '../../components/common/BottomSheet';
import { MenuCard } from '../../components/common/MenuCard';
import { SheetHeader } from '../../components/common/SheetHeader';
import { RouteDismissal } from '../../components/layout/RouteDismissal';
import { DeleteGoalConfirmation } from '../../components/planner/DeleteGoalConfirmation';
import { GoalPicker } from '../../components/planner/GoalPicker';
import { PARENT_LEVELS, type GoalNode } from '../../domain/goalTree';
import { useEditorExit } from '../../hooks/useEditorExit';
import type { RootScreenProps } from '../../navigation/routes';

// The pages replace each other in one sheet: iOS cannot present a modal while another is closing.
function GoalMenu({ node, onClose }: { node: GoalNode; onClose: () => void }) {
  const { t } = useTranslation();
  const { moveGoal } = useActions();
  const exit = useEditorExit(false);
  const [page, setPage] = useState<GoalMenuPage>('menu');
  const { goal } = node;
  const items = useGoalMenuItems(goal, exit, setPage);
  const parentLevel = PARENT_LEVELS[goal.level];

  return (
    <BottomSheet onClose={onClose} hasList={page === 'move'}>
      {page === 'menu' && (
        <>
          <SheetHeader
            overline={t(`levels.${goal.level}`)}
            title={goal.title}
            subtitle={goal.note || undefined}
            onClose={onClose}
          />
          <MenuCard items={items} />
        </>
      )}
      {page === 'delete' && <DeleteGoalConfirmation node={node} exit={exit} onCancel={onClose} />}
      {page === 'move' && parentLevel && (
        <GoalPicker
          title={t('goalMenu.moveTo')}
          level={parentLevel}
          selectedGoalId={goal.parentId}
          onSelect={(parentId) => exit.runAndExit(() => moveGoal(goal.id, parentId))}
          onClose={onClose}
        />
      )}
    </BottomSheet>
  );
}

export function GoalMenuSheet({ route, navigation }: RootScreenProps<'GoalMenu'>) {
  const node = usePlannerState((state) => selectGoalNode(state, route.params.goalId));
  return node ? <GoalMenu node={node} onClose={() => navigation.goBack()} /> : <RouteDismissal />;
}
