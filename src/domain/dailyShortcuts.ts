import { groupByKey } from './collections';
import { listDailyGoals } from './dailyGoals';
import { listDatesUntil, shiftDate, type DateKey } from './dates';
import { memoizeByReference } from './memoize';
import type { DailyGoalsByMonth } from './plannerData';
import type { DailyGoal } from './schemas';
import { toComparisonKey } from './text';

const FREQUENCY_WINDOW_DAYS = 14;
const MIN_FREQUENT_DAY_COUNT = 2;
const MAX_FREQUENT_ITEM_COUNT = 6;

const getTextKey = memoizeByReference((item: DailyGoal) => toComparisonKey(item.text));

export function isPlannedOnDate(byMonth: DailyGoalsByMonth, date: DateKey, text: string): boolean {
  return listDailyGoals(byMonth, date).map(getTextKey).includes(toComparisonKey(text));
}

/** Groups `items` by text and omits each text that `today` already has. */
function groupUnplannedItems(
  byMonth: DailyGoalsByMonth,
  today: DateKey,
  items: readonly DailyGoal[],
): DailyGoal[][] {
  const groups = groupByKey(items, getTextKey);
  for (const plannedItem of listDailyGoals(byMonth, today)) groups.delete(getTextKey(plannedItem));
  return [...groups.values()];
}

/** Returns yesterday's unfinished items, one per text. */
export function listCopyableItems(byMonth: DailyGoalsByMonth, today: DateKey): DailyGoal[] {
  const unfinishedItems = listDailyGoals(byMonth, shiftDate(today, -1)).filter(({ done }) => !done);
  return groupUnplannedItems(byMonth, today, unfinishedItems).flatMap((group) => group.slice(0, 1));
}

/** Returns the latest occurrence of each recent text, ordered by its count of planned days. */
export function listFrequentItems(byMonth: DailyGoalsByMonth, today: DateKey): DailyGoal[] {
  const recentItems = listDatesUntil(shiftDate(today, -1), FREQUENCY_WINDOW_DAYS)
    .reverse()
    .flatMap((date) => listDailyGoals(byMonth, date));
  return groupUnplannedItems(byMonth, today, recentItems)
    .map((group) => ({ group, dayCount: new Set(group.map(({ date }) => date)).size }))
    .filter(({ dayCount }) => dayCount >= MIN_FREQUENT_DAY_COUNT)
    .sort((first, second) => second.dayCount - first.dayCount)
    .slice(0, MAX_FREQUENT_ITEM_COUNT)
    .flatMap(({ group }) => group.slice(0, 1));
}
