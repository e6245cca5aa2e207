import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/** A local calendar date, `YYYY-MM-DD`. Lexical order is chronological order. */
export type DateKey = string;
/** A local calendar month, `YYYY-MM`. */
export type MonthKey = string;

export const DAYS_PER_WEEK = 7;

export function toDateKey(date: Date): DateKey {
  return formatISO(date, { representation: 'date' });
}

export function toMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: DateKey): number {
  return Number(date.slice(8));
}

export function shiftDate(date: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(parseISO(date), dayCount));
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  return toMonthKey(toDateKey(addMonths(parseISO(month), monthCount)));
}

export function countDaysInMonth(month: MonthKey): number {
  return getDaysInMonth(parseISO(month));
}

/** Returns `dayCount` consecutive dates in ascending order, ending with `lastDate`. */
export function listDatesUntil(lastDate: DateKey, dayCount: number): DateKey[] {
  const lastDay = parseISO(lastDate);
  return Array.from({ length: dayCount }, (_, index) =>
    toDateKey(addDays(lastDay, index + 1 - dayCount)),
  );
}

export function getNextMidnight(now: Date): Date {
  return startOfDay(addDays(now, 1));
}

export function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = now.getHours();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function isSameYear(first: DateKey, second: DateKey): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}
