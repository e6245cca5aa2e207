import type { KeyValueStorage, PlannerRepository, StoredPlanner } from './PlannerRepository';
import { readGeneration, readValue } from './readGeneration';
import {
  GENERATION_KEY,
  generationSchema,
  getKeyGeneration,
  serializeGeneration,
  serializeSlice,
  toSlices,
  toStorageKey,
  type Slices,
} from './storageFormat';

/** Marks a slice whose stored value is unknown. It equals no slice, so the next save writes it. */
const UNSAVED = Symbol('unsaved');

export function createPlannerRepository(storage: KeyValueStorage): PlannerRepository {
  let activeGeneration: number | null = null;
  let savedSlices: Slices = {};
  /** True after a failed switch, when the stored `generation` may name either generation. */
  let isGenerationKeyUncertain = false;
  /** iOS stops listing a key after it failed to read it; a retry must still expect that key. */
  const keysOfFailedLoads = new Set<string>();

  async function writeSlices(generation: number, slices: Slices, names = Object.keys(slices)) {
    if (names.length === 0) return;
    await storage.multiSet(
      names.map((name) => [toStorageKey(generation, name), serializeSlice(slices[name])]),
    );
  }

  async function writeGenerationKey(generation: number | null): Promise<void> {
    isGenerationKeyUncertain = true;
    await storage.multiSet([[GENERATION_KEY, serializeGeneration(generation)]]);
    isGenerationKeyUncertain = false;
  }

  async function activateGeneration(
    generation: number | null,
    planner: StoredPlanner | null,
    keys: readonly string[],
  ): Promise<void> {
    activeGeneration = generation;
    savedSlices = planner ? toSlices(planner) : {};
    keysOfFailedLoads.clear();
    const staleKeys = keys.filter((key) => ![null, generation].includes(getKeyGeneration(key)));
    // Stale keys are never read, and the next load repeats a removal that failed.
    if (staleKeys.length > 0) await storage.multiRemove(staleKeys).catch(() => undefined);
  }

  async function load(): Promise<StoredPlanner | null> {
    for (const key of await storage.getAllKeys()) keysOfFailedLoads.add(key);
    const keys = [...keysOfFailedLoads];
    if (!keys.some((key) => key === GENERATION_KEY || getKeyGeneration(key) !== null)) return null;

    const { generation } = await readValue(storage, GENERATION_KEY, generationSchema);
    const planner = generation === null ? null : await readGeneration(storage, generation, keys);
    await activateGeneration(generation, planner, keys);
    return planner;
  }

  async function save(planner: StoredPlanner): Promise<void> {
    const generation = activeGeneration;
    if (generation === null) throw new Error('save() requires a loaded or replaced planner');
    if (isGenerationKeyUncertain) await writeGenerationKey(generation);

    const slices = toSlices(planner);
    const changedNames = Object.keys(slices).filter((name) => slices[name] !== savedSlices[name]);
    const removedNames = Object.keys(savedSlices).filter((name) => !(name in slices));
    for (const name of [...changedNames, ...removedNames]) savedSlices[name] = UNSAVED;

    await writeSlices(generation, slices, changedNames);
    if (removedNames.length > 0) {
      await storage.multiRemove(removedNames.map((name) => toStorageKey(generation, name)));
    }
    savedSlices = slices;
  }

  // multiSet is not atomic on iOS, so the new data is complete before one small write activates it.
  async function replace(planner: StoredPlanner | null): Promise<void> {
    const keys = [...(await storage.getAllKeys()), ...keysOfFailedLoads];
    // Written first on a fresh install, so that slices without this key always indicate damage.
    if (!keys.includes(GENERATION_KEY)) await writeGenerationKey(null);

    // The number exceeds any left by an interrupted replacement, whose keys must not be inherited.
    const nextGeneration = Math.max(0, ...keys.map((key) => getKeyGeneration(key) ?? 0)) + 1;
    if (planner) await writeSlices(nextGeneration, toSlices(planner));
    const generation = planner ? nextGeneration : null;
    await writeGenerationKey(generation);
    await activateGeneration(generation, planner, keys);
  }

  return { load, save, replace };
}
