import { useTranslation } from 'react-i18next';

import { useActions } from '../../application/PlannerContext';
import { listDescendants, type GoalNode } from '../../domain/goalTree';
import type { EditorExit } from '../../hooks/useEditorExit';
import { Confirmation } from '../common/Confirmation';
import { showToast } from '../common/toast';

interface DeleteGoalConfirmationProps {
  node: GoalNode;
  exit: EditorExit;
  onCancel: () => void;
}

/** Deletes the goal, leaves the current route and offers Undo. */
export function DeleteGoalConfirmation({ node, exit, onCancel }: DeleteGoalConfirmationProps) {
  const { t } = useTranslation();
  const { deleteGoal, undoGoalDeletion } = useActions();
  const { id, title } = node.goal;
  const descendantCount = listDescendants(node).length;

  function deleteWithUndo(): boolean {
    const deletion = deleteGoal(id);
    if (!deletion) return false;
    showToast({
      message: t('common.deleted', { title }),
      action: { label: t('common.undo'), onPress: () => undoGoalDeletion(deletion) },
    });
    return true;
  }

  return (
    <Confirmation
      title={t('goals.deleteTitle', { title })}
      message={
        descendantCount > 0
          ? t('goals.deleteWithChildren', { count: descendantCount })
          : t('goals.deleteWithoutChildren')
      }
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => exit.submitAndExit(deleteWithUndo)}
      onCancel={onCancel}
    />
  );
}
