import * as v from 'valibot';

import { exceedsCapacity } from './capacity';
import { toDateKey } from './dates';
import { timestampSchema } from './dateSchemas';
import {
  clearDanglingLinks,
  findHierarchyError,
  hasDuplicateIds,
  type HierarchyError,
} from './integrity';
import { groupByMonth, listAllDailyGoals, type PlannerData } from './plannerData';
import { dailyGoalSchema, goalSchema, profileSchema } from './schemas';

export const MAX_BACKUP_BYTE_COUNT = 20_000_000;

const FORMAT = 'goal-planner-export';
const VERSION = 1;

const headerSchema = v.object({ format: v.literal(FORMAT), version: v.optional(v.unknown()) });

const exportFileSchema = v.object({
  format: v.literal(FORMAT),
  version: v.literal(VERSION),
  exportedAt: timestampSchema,
  profile: profileSchema,
  goals: v.array(goalSchema),
  dailyGoals: v.array(dailyGoalSchema),
});

type ExportFile = v.InferOutput<typeof exportFileSchema>;

export interface Backup {
  exportedAt: string;
  data: PlannerData;
}

export interface FieldLocation {
  /** The top-level field that contains the record, or null for a top-level field itself. */
  section: 'profile' | 'goals' | 'dailyGoals' | null;
  /** One-based position of the record in its section. */
  position: number;
  field: string;
}

export type BackupError =
  | HierarchyError
  | { code: 'tooLarge' | 'notUtf8' | 'notJson' | 'otherFormat' | 'newerVersion' | 'overCapacity' }
  | { code: 'missingField'; location: FieldLocation }
  | { code: 'invalidValue'; location: FieldLocation; value: unknown };

export type BackupParseResult = { backup: Backup } | { error: BackupError };

export function getExportFileName(now: Date): string {
  return `goals-${toDateKey(now).replaceAll('-', '')}.json`;
}

export function serializeBackup(data: PlannerData, now: Date): string {
  const file: ExportFile = {
    format: FORMAT,
    version: VERSION,
    exportedAt: now.toISOString(),
    profile: data.profile,
    goals: [...data.goals],
    dailyGoals: listAllDailyGoals(data.dailyGoalsByMonth),
  };
  return JSON.stringify(file);
}

function toBackupError({ path }: v.BaseIssue<unknown>): BackupError {
  const keys = path?.map(({ key }) => key) ?? [];
  const index = keys.find((key) => typeof key === 'number');
  const field = keys.findLast((key) => typeof key === 'string') ?? '';
  const section = (['profile', 'goals', 'dailyGoals'] as const).find((name) => name === keys[0]);
  const location = {
    section: section && keys.length > 1 ? section : null,
    position: (index ?? 0) + 1,
    field,
  };
  const value = path?.at(-1)?.value;
  return value === undefined
    ? { code: 'missingField', location }
    : { code: 'invalidValue', location, value };
}

function validateBackup(json: unknown): BackupParseResult {
  if (!v.is(headerSchema, json)) return { error: { code: 'otherFormat' } };
  if (typeof json.version === 'number' && json.version > VERSION) {
    return { error: { code: 'newerVersion' } };
  }
  const result = v.safeParse(exportFileSchema, json, { abortEarly: true });
  if (!result.success) return { error: toBackupError(result.issues[0]) };

  const { exportedAt, profile, goals, dailyGoals } = result.output;
  const hierarchyError = findHierarchyError(goals);
  if (hierarchyError) return { error: hierarchyError };
  if (hasDuplicateIds(dailyGoals)) return { error: { code: 'duplicateId' } };

  const data = clearDanglingLinks({
    profile: { ...profile, aiConsent: false, aiConsentAt: null },
    goals,
    dailyGoalsByMonth: groupByMonth(dailyGoals),
  });
  return exceedsCapacity(data)
    ? { error: { code: 'overCapacity' } }
    : { backup: { exportedAt, data } };
}

/** Validates the whole file. The resulting profile has no AI consent. */
export function parseBackup(bytes: Uint8Array): BackupParseResult {
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) return { error: { code: 'tooLarge' } };
  let text: string | undefined;
  let json: unknown;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    json = JSON.parse(text);
  } catch {
    return { error: { code: text === undefined ? 'notUtf8' : 'notJson' } };
  }
  return validateBackup(json);
}
