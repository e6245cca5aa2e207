import * as v from 'valibot';

import type { KeyValueStorage, StoredPlanner } from './PlannerRepository';
import { getMonthKeyPrefix, sliceSchemas, toStorageKey } from './storageFormat';
import { clearDanglingLinks, findHierarchyError } from '../../domain/integrity';
import type { PlannerData } from '../../domain/plannerData';

/** Every key in `keys` must exist: iOS returns null for a key that it failed to read. */
async function readValues<Schema extends v.GenericSchema>(
  storage: KeyValueStorage,
  keys: string[],
  schema: Schema,
): Promise<Map<string, v.InferOutput<Schema>>> {
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  return new Map(
    entries.map(([key, text]) => {
      if (text === null) throw new Error(`Storage key "${key}" has no value`);
      return [key, v.parse(schema, JSON.parse(text), { abortEarly: true })];
    }),
  );
}

export async function readValue<Schema extends v.GenericSchema>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema,
): Promise<v.InferOutput<Schema>> {
  return (await readValues(storage, [key], schema)).get(key);
}

async function readData(
  storage: KeyValueStorage,
  generation: number,
  keys: readonly string[],
): Promise<PlannerData> {
  const monthKeyPrefix = getMonthKeyPrefix(generation);
  const monthKeys = keys.filter((key) => key.startsWith(monthKeyPrefix));
  const [profile, goals, monthsByKey] = await Promise.all([
    readValue(storage, toStorageKey(generation, 'profile'), sliceSchemas.profile),
    readValue(storage, toStorageKey(generation, 'goals'), sliceSchemas.goals),
    readValues(storage, monthKeys, sliceSchemas.month),
  ]);
  const hierarchyError = findHierarchyError(goals);
  if (hierarchyError) throw new Error(`Stored goals are invalid: ${hierarchyError.code}`);

  const monthEntries = [...monthsByKey]
    .filter(([, items]) => items.length > 0)
    .map(([key, items]) => [key.slice(monthKeyPrefix.length), items] as const);
  return { profile, goals, dailyGoalsByMonth: Object.fromEntries(monthEntries) };
}

/** Reads and validates one generation. `keys` lists the keys that are known to exist. */
export async function readGeneration(
  storage: KeyValueStorage,
  generation: number,
  keys: readonly string[],
): Promise<StoredPlanner> {
  // The two device keys hold no user data, so a failure to read them does not block the planner.
  const [data, expandedGoalIds, lastExportAt] = await Promise.all([
    readData(storage, generation, keys),
    readValue(storage, toStorageKey(generation, 'expansion'), sliceSchemas.expansion).catch(
      () => [],
    ),
    readValue(storage, toStorageKey(generation, 'lastExportAt'), sliceSchemas.lastExportAt).catch(
      () => null,
    ),
  ]);
  return {
    data: clearDanglingLinks(data),
    expandedGoalIds: new Set(expandedGoalIds),
    lastExportAt,
  };
}
