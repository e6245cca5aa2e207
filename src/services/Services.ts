import type { SystemAppearance } from './appearance/SystemAppearance';
import type { BackupFileService } from './backup/BackupFileService';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { ReminderScheduler } from './reminder/ReminderScheduler';
import type { PlannerRepository } from './storage/PlannerRepository';
import type { SuggestionService } from './suggestions/SuggestionService';

/** Every device and network capability of the app. Only an entry point constructs them. */
export interface Services {
  plannerRepository: PlannerRepository;
  reminderScheduler: ReminderScheduler;
  backupFileService: BackupFileService;
  networkMonitor: NetworkMonitor;
  systemAppearance: SystemAppearance;
  /** Null when no HTTPS endpoint is configured. */
  suggestionService: SuggestionService | null;
}
