import { countUtf8Bytes } from '../../domain/capacity';
import {
  getExportFileName,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  serializeBackup,
  type BackupError,
} from '../../domain/exportFile';
import type { BackupTask } from '../store';
import type { ActionContext } from './ActionContext';

export type ExportResult = 'written' | 'writtenOverImportLimit' | 'cancelled' | 'failed';
export type ImportError = BackupError | { code: 'unreadableFile' };

/** Lets the progress indicator render before a long synchronous step blocks the thread. */
function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createBackupActions(context: ActionContext) {
  const { store, services, persistence, synchronizeReminder } = context;
  const { shareFile, saveToDirectory, pickFile } = services.backupFileService;

  /** Resolves with null, without running `task`, while another task runs: the pickers would throw. */
  async function runExclusively<Result>(name: BackupTask, task: () => Promise<Result>) {
    if (store.getState().runningBackupTask) return null;
    store.setState({ runningBackupTask: name });
    try {
      return await task();
    } finally {
      store.setState({ runningBackupTask: null });
    }
  }

  async function exportBackup(
    writeFile: (fileName: string, content: string) => Promise<unknown>,
  ): Promise<ExportResult> {
    await yieldToRenderer();
    const now = new Date();
    const content = serializeBackup(store.getState().data, now);
    try {
      if ((await writeFile(getExportFileName(now), content)) === false) return 'cancelled';
    } catch {
      return 'failed';
    }
    store.setState({ lastExportAt: now.toISOString() });
    return countUtf8Bytes(content) > MAX_BACKUP_BYTE_COUNT ? 'writtenOverImportLimit' : 'written';
  }

  async function readBackup(): Promise<ImportError | null> {
    try {
      const file = await pickFile();
      if (!file) return null;
      if ((file.byteCount ?? 0) > MAX_BACKUP_BYTE_COUNT) return { code: 'tooLarge' };
      const result = parseBackup(await file.readBytes());
      if ('error' in result) return result.error;
      store.setState({ pendingBackup: result.backup });
      return null;
    } catch {
      return { code: 'unreadableFile' };
    }
  }

  return {
    shareBackup: () => runExclusively('share', () => exportBackup(shareFile)),
    /** Null on a platform without a directory picker. */
    saveBackup:
      saveToDirectory && (() => runExclusively('save', () => exportBackup(saveToDirectory))),
    /** Sets `pendingBackup` if the picked file is valid. Changes no data. */
    pickBackup: () => runExclusively('import', readBackup),
    cancelImport: () => store.setState({ pendingBackup: null }),
    confirmImport: async (): Promise<boolean> => {
      const { pendingBackup } = store.getState();
      await yieldToRenderer();
      if (!pendingBackup || !(await persistence.replace(pendingBackup.data))) return false;
      await synchronizeReminder({ shouldRearm: true });
      return true;
    },
  };
}
