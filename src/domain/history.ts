import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { groupByDate, listDailyGoals } from './dailyGoals';
import {
  countDaysInMonth,
  DAYS_PER_WEEK,
  listDatesUntil,
  shiftDate,
  type DateKey,
  type MonthKey,
} from './dates';
import { listAllDailyGoals, listMonths, type DailyGoalsByMonth } from './plannerData';
import type { DailyGoal } from './schemas';

export interface Completion {
  doneCount: number;
  totalCount: number;
}

export function computeCompletion(items: readonly DailyGoal[]): Completion {
  return { doneCount: items.filter(({ done }) => done).length, totalCount: items.length };
}

export function toCompletionPercent({ doneCount, totalCount }: Completion): number {
  return totalCount === 0 ? 0 : (doneCount / totalCount) * 100;
}

export function isComplete({ doneCount, totalCount }: Completion): boolean {
  return totalCount > 0 && doneCount === totalCount;
}

export function getDayCompletion(byMonth: DailyGoalsByMonth, date: DateKey): Completion {
  return computeCompletion(listDailyGoals(byMonth, date));
}

export function getLinkedCompletion(byMonth: DailyGoalsByMonth, goalId: string): Completion {
  return computeCompletion(
    listAllDailyGoals(byMonth).filter(({ linkedGoalId }) => linkedGoalId === goalId),
  );
}

/** Today, or a later date that has items after travel or an import. */
export function getLastSelectableDate(byMonth: DailyGoalsByMonth, today: DateKey): DateKey {
  const lastMonthItems = byMonth[listMonths(byMonth).at(-1) ?? ''];
  const dates = lastMonthItems ? [...groupByDate(lastMonthItems).keys()] : [];
  return dates.reduce((latest, date) => (date > latest ? date : latest), today);
}

/** Returns the seven dates that contain `date`, in pages that are aligned to end on `today`. */
export function listWeekPage(date: DateKey, today: DateKey): DateKey[] {
  const dayOffset = differenceInCalendarDays(parseISO(date), parseISO(today));
  const pageOffset = Math.ceil(dayOffset / DAYS_PER_WEEK);
  return listDatesUntil(shiftDate(today, pageOffset * DAYS_PER_WEEK), DAYS_PER_WEEK);
}

/** A cell outside `month` is null. `firstWeekday` is 0 for Sunday. */
export function listCalendarWeeks(month: MonthKey, firstWeekday: number): (DateKey | null)[][] {
  const dayCount = countDaysInMonth(month);
  const dates = listDatesUntil(`${month}-${dayCount}`, dayCount);
  const offset = (parseISO(month).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((offset + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - offset] ?? null,
    ),
  );
}

/** The calendar's shade for a day. A day without an item done is neutral. */
export function getActivityLevel({ doneCount }: Completion): 'none' | 'low' | 'medium' | 'high' {
  if (doneCount === 0) return 'none';
  if (doneCount <= 2) return 'low';
  return doneCount <= 4 ? 'medium' : 'high';
}
