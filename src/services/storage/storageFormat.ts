import * as v from 'valibot';

import type { StoredPlanner } from './PlannerRepository';
import { timestampSchema } from '../../domain/dateSchemas';
import { dailyGoalSchema, goalSchema, profileSchema } from '../../domain/schemas';

const FORMAT_VERSION = 1;

// iOS writes a value of more than 1,024 characters to its own file, atomically. A value that
// shrinks below that length is deleted before its replacement is saved.
const MIN_VALUE_LENGTH = 1025;

export const GENERATION_KEY = 'generation';
export const MONTH_SLICE_PREFIX = 'dailyGoals/';

/** A slice is the value of one key. Its name is the key without the generation prefix. */
export type Slices = Map<string, unknown>;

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
  const slices: Slices = new Map<string, unknown>([
    ['goals', data.goals],
    ['profile', data.profile],
    ['expansion', expandedGoalIds],
    ['lastExportAt', lastExportAt],
  ]);
  for (const month in data.dailyGoalsByMonth) {
    slices.set(MONTH_SLICE_PREFIX + month, data.dailyGoalsByMonth[month]);
  }
  return slices;
}

export function toStorageKey(generation: number, sliceName: string): string {
  return `${generation}/${sliceName}`;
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
