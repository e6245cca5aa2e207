import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDayPeriod, toDateKey, type DateKey } from '../domain/dates';
import type { Backup } from '../domain/exportFile';
import { createPlannerData } from '../domain/plannerData';
import type { TreeView } from '../domain/treeRows';
import type { StoredPlanner } from '../services/storage/PlannerRepository';

export type BackupTask = 'share' | 'save' | 'import';

/** State that belongs to one planner and is reset when the planner is replaced. */
interface PlannerScopedState extends StoredPlanner, TreeView {
  /** A goal that the Tree still has to scroll to. */
  scrollTargetGoalId: string | null;
  isSearchOpen: boolean;
  /** The area opened from Home. Its filter chip comes first, so that it is in view. */
  leadingArea: string | null;
  /** The date shown on Today; null follows `today`. */
  selectedDate: DateKey | null;
  /** The link chosen for the daily goal that is being typed. */
  draftLinkedGoalId: string | null;
  hasWriteFailed: boolean;
  isOverCapacity: boolean;
  nextReminderDate: Date | null;
  reminderFault: 'permissionDenied' | 'schedulingFailed' | null;
  /** A validated backup that awaits "Replace all". */
  pendingBackup: Backup | null;
}

export interface PlannerState extends PlannerScopedState {
  /** `data` is an unsaved blank planner in every phase except `ready`. */
  phase: 'loading' | 'onboarding' | 'unreadable' | 'ready';
  today: DateKey;
  dayPeriod: ReturnType<typeof getDayPeriod>;
  runningBackupTask: BackupTask | null;
}

export type PlannerStore = StoreApi<PlannerState>;

export function createPlannerScopedState(planner: StoredPlanner | null): PlannerScopedState {
  return {
    data: planner?.data ?? createPlannerData('', { now: new Date(), createId: () => '' }),
    expandedGoalIds: planner?.expandedGoalIds ?? new Set(),
    lastExportAt: planner?.lastExportAt ?? null,
    areaFilter: null,
    searchQuery: '',
    isSearchOpen: false,
    leadingArea: null,
    isCompletedExpanded: false,
    justFinishedGoalId: null,
    scrollTargetGoalId: null,
    selectedDate: null,
    draftLinkedGoalId: null,
    hasWriteFailed: false,
    isOverCapacity: false,
    nextReminderDate: null,
    reminderFault: null,
    pendingBackup: null,
  };
}

export function createPlannerStore(): PlannerStore {
  return createStore<PlannerState>(() => ({
    ...createPlannerScopedState(null),
    phase: 'loading',
    today: toDateKey(new Date()),
    dayPeriod: getDayPeriod(new Date()),
    runningBackupTask: null,
  }));
}
