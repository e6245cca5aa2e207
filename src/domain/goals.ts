import { findNode, getChildren, getGoalTree, isValidParent } from './goalTree';
import { recordActivity, type ChangeContext, type PlannerData } from './plannerData';
import { MAX_PROGRESS, type Goal, type GoalLevel } from './schemas';
import { normalizeText, TEXT_RULES, validateText } from './text';

/** The editable fields. `area` applies to a large goal and `progress` to a detailed goal. */
export interface GoalDraft {
  title: string;
  note: string;
  area: string;
  progress: number;
}

export interface GoalPosition {
  level: GoalLevel;
  parentId: string | null;
}

export const EMPTY_GOAL_DRAFT: GoalDraft = { title: '', note: '', area: '', progress: 0 };

export function isValidGoalDraft(level: GoalLevel, draft: GoalDraft): boolean {
  return (
    validateText(draft.title, TEXT_RULES.title) === null &&
    validateText(draft.note, TEXT_RULES.note) === null &&
    (level !== 'large' || validateText(draft.area, TEXT_RULES.area) === null)
  );
}

function toGoalFields(level: GoalLevel, draft: GoalDraft) {
  const text = { title: normalizeText(draft.title), note: normalizeText(draft.note) };
  switch (level) {
    case 'large':
      return { ...text, level, area: normalizeText(draft.area) };
    case 'middle':
      return { ...text, level, area: null };
    case 'detail':
      return { ...text, level, area: null, progress: draft.progress };
  }
}

export function findGoal(data: PlannerData, goalId: string | null): Goal | undefined {
  return findNode(getGoalTree(data.goals), goalId)?.goal;
}

export function getNextOrder(data: PlannerData, parentId: string | null): number {
  const lastSibling = getChildren(getGoalTree(data.goals), parentId).at(-1);
  return lastSibling ? lastSibling.goal.order + 1 : 0;
}

export function createGoal(
  { level, parentId }: GoalPosition,
  order: number,
  draft: GoalDraft,
  { now, createId }: ChangeContext,
): Goal {
  const timestamp = now.toISOString();
  return {
    id: createId(),
    parentId,
    ...toGoalFields(level, draft),
    order,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Appends one goal per draft to `data.goals`, after the existing children of the parent. */
export function addGoals(
  data: PlannerData,
  position: GoalPosition,
  drafts: readonly GoalDraft[],
  context: ChangeContext,
): PlannerData {
  const { level, parentId } = position;
  if (!isValidParent(level, findGoal(data, parentId))) {
    throw new Error(`parentId ${String(parentId)} is not a valid parent for level "${level}"`);
  }
  const firstOrder = getNextOrder(data, parentId);
  const goals = drafts.map((draft, index) =>
    createGoal(position, firstOrder + index, draft, context),
  );
  const nextData = { ...data, goals: [...data.goals, ...goals] };
  const hasProgress = goals.some((goal) => goal.level === 'detail' && goal.progress > 0);
  return hasProgress ? recordActivity(nextData, context.now) : nextData;
}

export function replaceGoal(data: PlannerData, goal: Goal, now: Date): PlannerData {
  const updatedGoal = { ...goal, updatedAt: now.toISOString() };
  return {
    ...data,
    goals: data.goals.map((other) => (other.id === goal.id ? updatedGoal : other)),
  };
}

export function setGoalProgress(
  data: PlannerData,
  goalId: string,
  requestedProgress: number,
  now: Date,
): PlannerData {
  const goal = findGoal(data, goalId);
  const progress = Math.min(MAX_PROGRESS, Math.max(0, Math.round(requestedProgress)));
  if (goal?.level !== 'detail' || goal.progress === progress) return data;
  return recordActivity(replaceGoal(data, { ...goal, progress }, now), now);
}

export function updateGoal(
  data: PlannerData,
  goalId: string,
  draft: GoalDraft,
  now: Date,
): PlannerData {
  const goal = findGoal(data, goalId);
  if (!goal) return data;
  const nextData = replaceGoal(data, { ...goal, ...toGoalFields(goal.level, draft) }, now);
  const hasProgressChanged = goal.level === 'detail' && goal.progress !== draft.progress;
  return hasProgressChanged ? recordActivity(nextData, now) : nextData;
}
