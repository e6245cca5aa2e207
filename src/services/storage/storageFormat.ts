import * as v from 'valibot';

import type { StoredPlanner } from './PlannerRepository';
import { timestampSchema } from '../../domain/dateSchemas';
import { dailyGoalSchema, goalSchema, profileSchema } from '../../domain/schemas';

const FORMAT_VERSION = 1;

// iOS writes a value of more than 1,024 characters to its own file, atomically. A value that
// shrinks below that length is deleted before its replacement is saved.
const MIN_VALUE_LENGTH = 1025;

export const GENERATION_KEY = 'generation';

/** A slice is the value of one key. A month of daily goals is named `YYYY-MM`. */
export type Slices = Record<string, unknown>;

export const generationSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  generation: v.nullable(v.pipe(v.number(), v.integer())),
});

export const sliceSchemas = {
  profile: profileSchema,
  goals: v.array(goalSchema),
  month: v.array(dailyGoalSchema),
  expansion: v.array(v.string()),
  lastExportAt: v.nullable(timestampSchema),
};

export function toSlices({ data, expandedGoalIds, lastExportAt }: StoredPlanner): Slices {
  const { goals, profile, dailyGoalsByMonth } = data;
  return { goals, profile, expansion: expandedGoalIds, lastExportAt, ...dailyGoalsByMonth };
}

export function getMonthKeyPrefix(generation: number): string {
  return `${generation}/dailyGoals/`;
}

export function toStorageKey(generation: number, sliceName: string): string {
  const isMonth = /^\d/.test(sliceName);
  return (isMonth ? getMonthKeyPrefix(generation) : `${generation}/`) + sliceName;
}

/** Returns null for a key that is not a slice key. */
export function getKeyGeneration(key: string): number | null {
  const digits = /^(\d+)\//.exec(key)?.[1];
  return digits === undefined ? null : Number(digits);
}

export function serializeSlice(slice: unknown): string {
  return JSON.stringify(slice instanceof Set ? [...slice] : slice).padEnd(MIN_VALUE_LENGTH);
}

export function serializeGeneration(generation: number | null): string {
  return JSON.stringify({ version: FORMAT_VERSION, generation });
}
