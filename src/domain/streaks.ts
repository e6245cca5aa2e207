import {
  countDaysInMonth,
  getDayOfMonth,
  shiftDate,
  shiftMonth,
  toMonthKey,
  type DateKey,
  type MonthKey,
} from './dates';
import { getDayCompletion } from './history';
import { memoizeByReference } from './memoize';
import { listMonths, type DailyGoalsByMonth } from './plannerData';
import type { DailyGoal } from './schemas';

interface MonthRuns {
  previousMonth: MonthKey;
  /** At index `day`: the count of consecutive active days of this month that end on `day`. */
  runLengths: number[];
}

// Cached per month, so that a streak of several years costs one step per month.
const getMonthRuns = memoizeByReference((items: readonly DailyGoal[]): MonthRuns => {
  const month = toMonthKey(items[0]?.date ?? '');
  const activeDays = new Set(
    items.filter(({ done }) => done).map(({ date }) => getDayOfMonth(date)),
  );
  const dayCount = countDaysInMonth(month);
  const runLengths = [0];
  let runLength = 0;
  for (let day = 1; day <= dayCount; day += 1) {
    runLength = activeDays.has(day) ? runLength + 1 : 0;
    runLengths.push(runLength);
  }
  return { previousMonth: shiftMonth(month, -1), runLengths };
});

/** The length of the streak that ends on `lastDay` of `month`, by default the month's last day. */
function measureStreak(byMonth: DailyGoalsByMonth, month: MonthKey, lastDay?: number): number {
  const items = byMonth[month];
  if (!items) return 0;
  const { previousMonth, runLengths } = getMonthRuns(items);
  const day = lastDay ?? runLengths.length - 1;
  const runLength = runLengths[day] ?? 0;
  return runLength === day ? runLength + measureStreak(byMonth, previousMonth) : runLength;
}

/** Consecutive days with an item done. A today without one does not end the streak yet. */
export function computeCurrentStreak(byMonth: DailyGoalsByMonth, today: DateKey): number {
  const lastDate = getDayCompletion(byMonth, today).doneCount > 0 ? today : shiftDate(today, -1);
  return measureStreak(byMonth, toMonthKey(lastDate), getDayOfMonth(lastDate));
}

export function computeBestStreak(byMonth: DailyGoalsByMonth): number {
  const streaksAtMonthEnd = new Map<MonthKey, number>();
  let bestStreak = 0;
  for (const month of listMonths(byMonth)) {
    const { previousMonth, runLengths } = getMonthRuns(byMonth[month] ?? []);
    const carriedStreak = streaksAtMonthEnd.get(previousMonth) ?? 0;
    const streaks = runLengths.map((length, day) =>
      length === day ? carriedStreak + length : length,
    );
    streaksAtMonthEnd.set(month, streaks.at(-1) ?? 0);
    bestStreak = Math.max(bestStreak, ...streaks);
  }
  return bestStreak;
}
