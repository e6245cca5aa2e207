import AsyncStorage from '@react-native-async-storage/async-storage';

import { browserFileService } from './browserFileService';
import { expoNetworkMonitor } from '../../src/services/network/expoNetworkMonitor';
import type { Services } from '../../src/services/Services';
import { createPlannerRepository } from '../../src/services/storage/keyValuePlannerRepository';
import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler';

export function createBrowserServices(): Services {
  return {
    plannerRepository: createPlannerRepository(AsyncStorage),
    reminderScheduler: createFakeReminderScheduler(),
    backupFileService: browserFileService,
    networkMonitor: expoNetworkMonitor,
    suggestionService: null,
    systemAppearance: {
      applyTheme: (_preference, backgroundColor) => {
        document.documentElement.style.setProperty('--app-background', backgroundColor);
        return Promise.resolve();
      },
    },
  };
}
