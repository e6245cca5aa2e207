import type { PlannerData } from '../../domain/plannerData';

/** The planner's data, and the state of this device that is stored but not exported. */
export interface StoredPlanner {
  data: PlannerData;
  expandedGoalIds: ReadonlySet<string>;
  lastExportAt: string | null;
}

/** The caller must not start an operation while another one is pending. */
export interface PlannerRepository {
  /** Resolves with null on a fresh install. Rejects, without writing, if data is unreadable. */
  load: () => Promise<StoredPlanner | null>;
  /** Writes the keys that differ from the last successful write. */
  save: (planner: StoredPlanner) => Promise<void>;
  /** Replaces everything or nothing. Null deletes the planner. */
  replace: (planner: StoredPlanner | null) => Promise<void>;
}

/** The subset of AsyncStorage that the repository uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}
