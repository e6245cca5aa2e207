import { toBytes } from './data';
import { createFakeReminderScheduler } from '../../dev/fakes/fakeReminderScheduler';
import { createFakeSuggestionService } from '../../dev/fakes/fakeSuggestionService';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createPlannerRepository } from '../../src/services/storage/keyValuePlannerRepository';

export function toStoredPlanner(data, expandedGoalIds = []) {
  return { data, expandedGoalIds: new Set(expandedGoalIds), lastExportAt: null };
}

/** The state of a phone that outlives a restart of the app. */
export async function createDevice(data = null, { isExpanded = true } = {}) {
  const storage = createMemoryStorage();
  if (data) {
    const expandedGoalIds = isExpanded ? data.goals.map(({ id }) => id) : [];
    await createPlannerRepository(storage).replace(toStoredPlanner(data, expandedGoalIds));
    storage.operations.length = 0;
  }
  const files = {
    shareFile: jest.fn().mockResolvedValue(undefined),
    saveToDirectory: jest.fn().mockResolvedValue(true),
    pickFile: jest.fn().mockResolvedValue(null),
    clearCachedFiles: jest.fn(),
  };
  return {
    storage,
    files,
    scheduler: createFakeReminderScheduler(),
    suggestions: createFakeSuggestionService(),
    network: { isOffline: jest.fn().mockResolvedValue(false) },
    appearance: { applyTheme: jest.fn().mockResolvedValue(undefined) },
    setPickedFile(text) {
      files.pickFile.mockResolvedValue({ byteCount: null, readBytes: async () => toBytes(text) });
    },
    /** What a restart would load. Reads a copy, so that it has no effect on the running app. */
    async readStoredData() {
      const repository = createPlannerRepository(createMemoryStorage(new Map(storage.values)));
      return (await repository.load())?.data ?? null;
    },
  };
}

export function createServices(device) {
  return {
    plannerRepository: createPlannerRepository(device.storage),
    reminderScheduler: device.scheduler,
    backupFileService: device.files,
    networkMonitor: device.network,
    systemAppearance: device.appearance,
    suggestionService: device.suggestions.service,
  };
}

export function listWrittenKeys(storage) {
  return storage.operations.filter(({ type }) => type === 'write').map(({ key }) => key);
}

export function failOperations(storage, failingType) {
  storage.shouldFail = ({ type }) => type === failingType;
}

export function clearFailures(storage) {
  storage.shouldFail = () => false;
}
