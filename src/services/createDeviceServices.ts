import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceAppearance } from './appearance/deviceAppearance';
import { createExpoBackupFileService } from './backup/expoBackupFileService';
import { expoNetworkMonitor } from './network/expoNetworkMonitor';
import { createExpoReminderScheduler } from './reminder/expoReminderScheduler';
import type { Services } from './Services';
import { createPlannerRepository } from './storage/keyValuePlannerRepository';
import { createSuggestionService } from './suggestions/httpSuggestionService';

export function createDeviceServices(suggestionEndpointUrl: string): Services {
  return {
    plannerRepository: createPlannerRepository(AsyncStorage),
    reminderScheduler: createExpoReminderScheduler(),
    backupFileService: createExpoBackupFileService(),
    networkMonitor: expoNetworkMonitor,
    systemAppearance: deviceAppearance,
    suggestionService: createSuggestionService(suggestionEndpointUrl),
  };
}
