import type { ActionContext } from './ActionContext';
import {
  addDailyGoals,
  deleteDailyGoal,
  findDailyGoal,
  restoreDailyGoal,
  toggleDailyGoal,
  updateDailyGoal,
  type DailyGoalDraft,
  type DailyGoalReference,
} from '../../domain/dailyGoals';
import { isPlannedOnDate, listCopyableItems } from '../../domain/dailyShortcuts';
import { toDateKey, type DateKey } from '../../domain/dates';
import { findGoal } from '../../domain/goals';
import { getDayCompletion, isComplete } from '../../domain/history';
import { MAX_PROGRESS, type DailyGoal, type Goal } from '../../domain/schemas';

export interface CheckResult {
  isDayComplete: boolean;
  /** The linked goal, if its progress can still increase. */
  advanceableGoal: Goal | null;
}

export function createDailyGoalActions({ store, commitChange }: ActionContext) {
  function addDailyGoal(draft: DailyGoalDraft): boolean {
    return commitChange((data, context) => addDailyGoals(data, [draft], context));
  }

  function describeCheck(reference: DailyGoalReference): CheckResult | null {
    const { data } = store.getState();
    const item = findDailyGoal(data, reference);
    if (!item?.done) return null;
    const goal = findGoal(data, item.linkedGoalId);
    return {
      isDayComplete: isComplete(getDayCompletion(data.dailyGoalsByMonth, item.date)),
      advanceableGoal: goal?.level === 'detail' && goal.progress < MAX_PROGRESS ? goal : null,
    };
  }

  return {
    addDailyGoal,
    addDailyGoalOnce: (draft: DailyGoalDraft): 'added' | 'duplicate' | 'refused' => {
      const { dailyGoalsByMonth } = store.getState().data;
      if (isPlannedOnDate(dailyGoalsByMonth, toDateKey(new Date()), draft.text)) return 'duplicate';
      return addDailyGoal(draft) ? 'added' : 'refused';
    },
    copyFromYesterday: () =>
      commitChange((data, context) => {
        const items = listCopyableItems(data.dailyGoalsByMonth, toDateKey(context.now));
        return addDailyGoals(data, items, context);
      }),
    updateDailyGoal: (reference: DailyGoalReference, draft: DailyGoalDraft) =>
      commitChange((data) => updateDailyGoal(data, reference, draft)),
    /** Returns null unless the item became checked. */
    toggleDailyGoal: (reference: DailyGoalReference): CheckResult | null =>
      commitChange((data, { now }) => toggleDailyGoal(data, reference, now))
        ? describeCheck(reference)
        : null,
    deleteDailyGoal: (reference: DailyGoalReference) =>
      commitChange((data) => deleteDailyGoal(data, reference)),
    undoDailyGoalDeletion: (dailyGoal: DailyGoal) =>
      commitChange((data) => restoreDailyGoal(data, dailyGoal)),
    showDate: (date: DateKey) => {
      const today = toDateKey(new Date());
      store.setState({ today, selectedDate: date === today ? null : date });
    },
    showToday: () => store.setState({ today: toDateKey(new Date()), selectedDate: null }),
    setDraftLink: (draftLinkedGoalId: string | null) => store.setState({ draftLinkedGoalId }),
  };
}
