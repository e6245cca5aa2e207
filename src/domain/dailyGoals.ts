import { compareByCreation, groupByKey } from './collections';
import { toDateKey, toMonthKey, type DateKey, type MonthKey } from './dates';
import { findGoal } from './goals';
import { memoizeByReference } from './memoize';
import {
  recordActivity,
  type ChangeContext,
  type DailyGoalsByMonth,
  type PlannerData,
} from './plannerData';
import type { DailyGoal } from './schemas';
import { normalizeText } from './text';

export type DailyGoalDraft = Pick<DailyGoal, 'text' | 'linkedGoalId'>;
/** The date locates the month, so that a lookup does not scan the history. */
export type DailyGoalReference = Pick<DailyGoal, 'id' | 'date'>;

const NO_DAILY_GOALS: readonly DailyGoal[] = [];

export const groupByDate = memoizeByReference((monthItems: readonly DailyGoal[]) =>
  groupByKey(monthItems, ({ date }) => date),
);

const sortByCreation = memoizeByReference((items: readonly DailyGoal[]) =>
  [...items].sort(compareByCreation),
);

export function listDailyGoals(byMonth: DailyGoalsByMonth, date: DateKey): readonly DailyGoal[] {
  const monthItems = byMonth[toMonthKey(date)] ?? NO_DAILY_GOALS;
  return sortByCreation(groupByDate(monthItems).get(date) ?? NO_DAILY_GOALS);
}

export function findDailyGoal(data: PlannerData, { id, date }: DailyGoalReference) {
  return listDailyGoals(data.dailyGoalsByMonth, date).find((item) => item.id === id);
}

function updateMonth(
  data: PlannerData,
  month: MonthKey,
  update: (items: readonly DailyGoal[]) => readonly DailyGoal[],
): PlannerData {
  const items = update(data.dailyGoalsByMonth[month] ?? NO_DAILY_GOALS);
  const dailyGoalsByMonth = { ...data.dailyGoalsByMonth, [month]: items };
  if (items.length === 0) Reflect.deleteProperty(dailyGoalsByMonth, month);
  return { ...data, dailyGoalsByMonth };
}

function replaceDailyGoal(data: PlannerData, dailyGoal: DailyGoal): PlannerData {
  return updateMonth(data, toMonthKey(dailyGoal.date), (items) =>
    items.map((item) => (item.id === dailyGoal.id ? dailyGoal : item)),
  );
}

function resolveLink(data: PlannerData, linkedGoalId: string | null): string | null {
  return findGoal(data, linkedGoalId)?.level === 'detail' ? linkedGoalId : null;
}

function toDailyGoalFields(data: PlannerData, { text, linkedGoalId }: DailyGoalDraft) {
  return { text: normalizeText(text), linkedGoalId: resolveLink(data, linkedGoalId) };
}

/** Adds the drafts to the local date of `context.now`. */
export function addDailyGoals(
  data: PlannerData,
  drafts: readonly DailyGoalDraft[],
  { now, createId }: ChangeContext,
): PlannerData {
  const date = toDateKey(now);
  // createdAt defines the order within a day, so it must increase strictly.
  const lastItem = listDailyGoals(data.dailyGoalsByMonth, date).at(-1);
  const firstTime = Math.max(now.getTime(), lastItem ? Date.parse(lastItem.createdAt) + 1 : 0);
  const newItems = drafts.map((draft, index) => ({
    id: createId(),
    date,
    ...toDailyGoalFields(data, draft),
    done: false,
    doneAt: null,
    createdAt: new Date(firstTime + index).toISOString(),
  }));
  return updateMonth(data, toMonthKey(date), (items) => [...items, ...newItems]);
}

export function updateDailyGoal(
  data: PlannerData,
  reference: DailyGoalReference,
  draft: DailyGoalDraft,
): PlannerData {
  const item = findDailyGoal(data, reference);
  return item ? replaceDailyGoal(data, { ...item, ...toDailyGoalFields(data, draft) }) : data;
}

export function toggleDailyGoal(
  data: PlannerData,
  reference: DailyGoalReference,
  now: Date,
): PlannerData {
  const item = findDailyGoal(data, reference);
  if (!item) return data;
  if (item.done) return replaceDailyGoal(data, { ...item, done: false, doneAt: null });
  const checkedItem = { ...item, done: true, doneAt: now.toISOString() };
  return recordActivity(replaceDailyGoal(data, checkedItem), now);
}

export function deleteDailyGoal(data: PlannerData, { id, date }: DailyGoalReference): PlannerData {
  return updateMonth(data, toMonthKey(date), (items) => items.filter((item) => item.id !== id));
}

export function restoreDailyGoal(data: PlannerData, dailyGoal: DailyGoal): PlannerData {
  if (findDailyGoal(data, dailyGoal)) return data;
  const restoredItem = { ...dailyGoal, linkedGoalId: resolveLink(data, dailyGoal.linkedGoalId) };
  return updateMonth(data, toMonthKey(dailyGoal.date), (items) => [...items, restoredItem]);
}
