import { groupByKey } from './collections';
import { toMonthKey, type MonthKey } from './dates';
import type { DailyGoal, Goal, Profile } from './schemas';
import { normalizeText } from './text';

/** Partitioned by month so that a change costs the same after any length of use. No month is empty. */
export type DailyGoalsByMonth = Readonly<Record<MonthKey, readonly DailyGoal[]>>;

export interface PlannerData {
  readonly profile: Profile;
  readonly goals: readonly Goal[];
  readonly dailyGoalsByMonth: DailyGoalsByMonth;
}

/** The impure inputs of a change, supplied by the caller. */
export interface ChangeContext {
  now: Date;
  createId: () => string;
}

const DEFAULT_INACTIVITY_DAYS = 3;

export function createPlannerData(name: string, { now, createId }: ChangeContext): PlannerData {
  return {
    profile: {
      id: createId(),
      name: normalizeText(name),
      createdAt: now.toISOString(),
      theme: 'system',
      remindersEnabled: false,
      inactivityDays: DEFAULT_INACTIVITY_DAYS,
      aiConsent: false,
      aiConsentAt: null,
      tutorialSeen: true,
      lastProgressAt: null,
    },
    goals: [],
    dailyGoalsByMonth: {},
  };
}

export function updateProfile(data: PlannerData, changes: Partial<Profile>): PlannerData {
  return { ...data, profile: { ...data.profile, ...changes } };
}

export function recordActivity(data: PlannerData, now: Date): PlannerData {
  return updateProfile(data, { lastProgressAt: now.toISOString() });
}

export function groupByMonth(dailyGoals: readonly DailyGoal[]): DailyGoalsByMonth {
  return Object.fromEntries(groupByKey(dailyGoals, ({ date }) => toMonthKey(date)));
}

export function listMonths(dailyGoalsByMonth: DailyGoalsByMonth): MonthKey[] {
  return Object.keys(dailyGoalsByMonth).sort();
}

export function listAllDailyGoals(dailyGoalsByMonth: DailyGoalsByMonth): DailyGoal[] {
  return listMonths(dailyGoalsByMonth).flatMap((month) => dailyGoalsByMonth[month] ?? []);
}

/** Updates the matching daily goals. A month without a match keeps its identity and is not saved. */
export function updateMatchingDailyGoals(
  data: PlannerData,
  isMatch: (dailyGoal: DailyGoal) => boolean,
  update: (dailyGoal: DailyGoal) => DailyGoal,
): PlannerData {
  const entries = Object.entries(data.dailyGoalsByMonth).map(([month, items]) => {
    if (!items.some(isMatch)) return [month, items] as const;
    return [month, items.map((item) => (isMatch(item) ? update(item) : item))] as const;
  });
  return { ...data, dailyGoalsByMonth: Object.fromEntries(entries) };
}
