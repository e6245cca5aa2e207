import { createAreaResolver } from '../../domain/areas';
import {
  applyGoalDeletion,
  describeGoalDeletion,
  revertGoalDeletion,
  type GoalDeletion,
} from '../../domain/goalDeletion';
import { moveGoalToParent, swapSiblings } from '../../domain/goalMoves';
import {
  addGoals,
  setGoalProgress,
  updateGoal,
  type GoalDraft,
  type GoalPosition,
} from '../../domain/goals';
import { PROGRESS_STEP } from '../../domain/progress';
import { addTemplate, type PlanTemplate } from '../../domain/templates';
import type { CommitChange } from '../commitChange';
import { selectGoalNode, selectGoalTree } from '../selectors';
import type { ActionContext } from './ActionContext';
import { revealGoal } from './treeViewActions';

export function createGoalActions({ store, commitChange }: ActionContext) {
  /** Spells the draft's area as the other large goals do. */
  function resolveDraftArea(draft: GoalDraft, editedGoalId?: string): GoalDraft {
    const otherAreas = selectGoalTree(store.getState())
      .roots.filter(({ goal }) => goal.id !== editedGoalId)
      .map(({ area }) => area);
    return { ...draft, area: createAreaResolver(otherAreas)(draft.area) };
  }

  const commitAndRevealAddition: CommitChange = (change) => {
    const firstNewIndex = store.getState().data.goals.length;
    if (!commitChange(change)) return false;
    const firstNewGoal = store.getState().data.goals[firstNewIndex];
    if (firstNewGoal) revealGoal(store, firstNewGoal.id, { shouldExpand: true });
    return true;
  };

  function commitAndReveal(goalId: string, change: Parameters<CommitChange>[0]): boolean {
    const isCommitted = commitChange(change);
    if (isCommitted) revealGoal(store, goalId);
    return isCommitted;
  }

  return {
    addGoals: (position: GoalPosition, drafts: readonly GoalDraft[]) => {
      const resolvedDrafts = drafts.map((draft) => resolveDraftArea(draft));
      return commitAndRevealAddition((data, context) =>
        addGoals(data, position, resolvedDrafts, context),
      );
    },
    addTemplate: (template: PlanTemplate) =>
      commitAndRevealAddition((data, context) => addTemplate(data, template, context)),
    updateGoal: (goalId: string, draft: GoalDraft) =>
      commitAndReveal(goalId, (data, { now }) =>
        updateGoal(data, goalId, resolveDraftArea(draft, goalId), now),
      ),
    setGoalProgress: (goalId: string, progress: number) =>
      commitChange((data, { now }) => setGoalProgress(data, goalId, progress, now)),
    /** Returns the new progress, or null if it did not change. */
    incrementGoalProgress: (goalId: string): number | null => {
      const getProgress = () => selectGoalNode(store.getState(), goalId)?.progress ?? 0;
      const isCommitted = commitChange((data, { now }) =>
        setGoalProgress(data, goalId, getProgress() + PROGRESS_STEP, now),
      );
      return isCommitted ? getProgress() : null;
    },
    swapGoals: (goalId: string, siblingId: string) =>
      commitAndReveal(goalId, (data, { now }) => swapSiblings(data, goalId, siblingId, now)),
    moveGoal: (goalId: string, parentId: string) =>
      commitAndReveal(goalId, (data, { now }) => moveGoalToParent(data, goalId, parentId, now)),
    deleteGoal: (goalId: string): GoalDeletion | null => {
      const deletion = describeGoalDeletion(store.getState().data, goalId);
      return deletion && commitChange((data) => applyGoalDeletion(data, deletion))
        ? deletion
        : null;
    },
    undoGoalDeletion: (deletion: GoalDeletion) =>
      commitAndReveal(deletion.goal.id, (data) => revertGoalDeletion(data, deletion)),
  };
}
