import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { PlannerData } from './plannerData';

export const INACTIVITY_DAY_OPTIONS = [1, 2, 3, 5, 7, 14] as const;

const REMINDER_TIME = { hours: 20, minutes: 0, seconds: 0, milliseconds: 0 };

/** The instant from which inactivity is counted; null if no reminder applies. */
export function getInactivityStart({ profile, goals }: PlannerData): string | null {
  if (!profile.remindersEnabled || goals.length === 0) return null;
  return (
    profile.lastProgressAt ??
    goals
      .map(({ createdAt }) => createdAt)
      .reduce((earliest, createdAt) => (createdAt < earliest ? createdAt : earliest))
  );
}

/** 20:00 local time, `inactivityDays` calendar days after the last activity. It may be past. */
export function computeReminderDate(data: PlannerData): Date | null {
  const start = getInactivityStart(data);
  if (start === null) return null;
  return set(addDays(new Date(start), data.profile.inactivityDays), REMINDER_TIME);
}

export function getNextReminderTime(now: Date): Date {
  const timeToday = set(now, REMINDER_TIME);
  return timeToday > now ? timeToday : set(addDays(now, 1), REMINDER_TIME);
}
