import * as v from 'valibot';

import { dateKeySchema, timestampSchema } from './dateSchemas';

export const MAX_PROGRESS = 100;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const MAX_INACTIVITY_DAYS = 365;

// Text has no upper bound here: a file may hold longer text than the editor accepts.
const nonBlankSchema = v.custom<string>(
  (value) => typeof value === 'string' && value.trim() !== '',
);

export const profileSchema = v.object({
  id: nonBlankSchema,
  name: nonBlankSchema,
  createdAt: timestampSchema,
  theme: v.picklist(THEME_PREFERENCES),
  remindersEnabled: v.boolean(),
  inactivityDays: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_INACTIVITY_DAYS)),
  aiConsent: v.boolean(),
  aiConsentAt: v.nullable(timestampSchema),
  tutorialSeen: v.boolean(),
  lastProgressAt: v.nullable(timestampSchema),
});

const commonGoalEntries = {
  id: nonBlankSchema,
  parentId: v.nullable(v.string()),
  title: nonBlankSchema,
  note: v.string(),
  // Only a large goal has an area; at the other levels any value reads as null.
  area: v.fallback(v.null(), null),
  order: v.pipe(v.number(), v.integer()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

export const goalSchema = v.variant('level', [
  v.object({
    ...commonGoalEntries,
    level: v.literal('detail'),
    progress: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_PROGRESS)),
  }),
  v.object({ ...commonGoalEntries, level: v.literal('middle') }),
  v.object({ ...commonGoalEntries, level: v.literal('large'), area: v.nullable(v.string()) }),
]);

export const dailyGoalSchema = v.object({
  id: nonBlankSchema,
  date: dateKeySchema,
  text: nonBlankSchema,
  done: v.boolean(),
  doneAt: v.nullable(timestampSchema),
  linkedGoalId: v.nullable(v.string()),
  createdAt: timestampSchema,
});

export type Profile = Readonly<v.InferOutput<typeof profileSchema>>;
export type Goal = Readonly<v.InferOutput<typeof goalSchema>>;
export type DailyGoal = Readonly<v.InferOutput<typeof dailyGoalSchema>>;
export type GoalLevel = Goal['level'];
export type ThemePreference = Profile['theme'];
