import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { generatePlannerData, LARGE_SIZE, USUAL_SIZE } from './data/generatedData';
import { createCompletedData, createLongTextData, createSampleData } from './data/sampleData';
import { createFakeReminderScheduler } from './fakes/fakeReminderScheduler';
import { createFakeSuggestionService } from './fakes/fakeSuggestionService';
import { createMemoryStorage } from './fakes/memoryStorage';
import { createPrefixedStorage } from './fakes/prefixedStorage';
import type { PlannerData } from '../src/domain/plannerData';
import type { Services } from '../src/services/Services';
import { createPlannerRepository } from '../src/services/storage/keyValuePlannerRepository';
import type { KeyValueStorage, PlannerRepository } from '../src/services/storage/PlannerRepository';

type ApplyScenario = (services: Services) => Partial<Services>;

/** Writes `createData()` to `storage` before the first load, unless that storage is in use. */
function seedStorage(storage: KeyValueStorage, createData: () => PlannerData): Partial<Services> {
  const repository = createPlannerRepository(storage);
  async function loadSeededPlanner() {
    if ((await storage.getAllKeys()).length === 0) {
      const data = createData();
      const expandedGoals = data.goals.length > 50 ? data.goals : data.goals.slice(0, 2);
      const expandedGoalIds = new Set(expandedGoals.map(({ id }) => id));
      await repository.replace({ data, expandedGoalIds, lastExportAt: null });
    }
    // The screen benchmark times start-up from this mark, which excludes the seeding.
    performance.mark('load-start');
    return repository.load();
  }
  return { plannerRepository: { ...repository, load: loadSeededPlanner } };
}

function overrideRepository(overrides: Partial<PlannerRepository>): ApplyScenario {
  return ({ plannerRepository }) => ({ plannerRepository: { ...plannerRepository, ...overrides } });
}

function rejectOperation(): Promise<never> {
  return Promise.reject(new Error('Simulated storage failure'));
}

// Data scenarios have storage of their own, so they never replace what was entered by hand.
const SCENARIOS = {
  sample: () => seedStorage(createPrefixedStorage(AsyncStorage, 'sample:'), createSampleData),
  'long-text': () => seedStorage(createMemoryStorage(), createLongTextData),
  completed: () => seedStorage(createMemoryStorage(), createCompletedData),
  usual: () => seedStorage(createMemoryStorage(), () => generatePlannerData(USUAL_SIZE)),
  large: () => seedStorage(createMemoryStorage(), () => generatePlannerData(LARGE_SIZE)),
  'ai-fail': () => ({ suggestionService: createFakeSuggestionService('fail').service }),
  'ai-hang': () => ({ suggestionService: createFakeSuggestionService('hang').service }),
  'ai-malformed': () => ({ suggestionService: createFakeSuggestionService('malformed').service }),
  'ai-unconfigured': () => ({ suggestionService: null }),
  offline: () => ({ networkMonitor: { isOffline: () => Promise.resolve(true) } }),
  'notifications-denied': () => ({ reminderScheduler: createFakeReminderScheduler(false) }),
  'read-failure': overrideRepository({ load: rejectOperation }),
  'read-hang': overrideRepository({ load: () => new Promise(() => undefined) }),
  'write-failure': overrideRepository({ save: rejectOperation, replace: rejectOperation }),
  'render-error': () => ({
    reminderScheduler: {
      ...createFakeReminderScheduler(),
      subscribeToOpen: () => {
        throw new Error('Simulated error in a mounting screen');
      },
    },
  }),
} satisfies Record<string, ApplyScenario>;

type ScenarioName = keyof typeof SCENARIOS;

const scenarioNameSchema = v.picklist(Object.keys(SCENARIOS) as ScenarioName[]);

/** Parses a comma-separated list. An unknown name throws an error that lists the valid names. */
export function parseScenarios(list: string | null | undefined): ScenarioName[] {
  return v.parse(v.array(scenarioNameSchema), list ? list.split(',') : []);
}

/** Replaces the suggestion service with the fake, then applies the scenarios from left to right. */
export function applyScenarios(services: Services, names: readonly ScenarioName[]): Services {
  return names.reduce<Services>(
    (current, name) => ({ ...current, ...(SCENARIOS[name] as ApplyScenario)(current) }),
    { ...services, suggestionService: createFakeSuggestionService().service },
  );
}
