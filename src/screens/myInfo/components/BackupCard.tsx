import { useTranslation } from 'react-i18next';

import type { ExportResult } from '../../../application/actions/backupActions';
import { useActions, usePlannerState } from '../../../application/PlannerContext';
import { MenuCard } from '../../../components/common/MenuCard';
import { showToast } from '../../../components/common/toast';
import { useBackupPicker } from '../../../hooks/useBackupPicker';
import { useDateFormatter } from '../../../hooks/useDateFormatter';

export function BackupCard() {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { shareBackup, saveBackup } = useActions();
  const { openPicker } = useBackupPicker();
  const runningTask = usePlannerState((state) => state.runningBackupTask);
  const lastExportAt = usePlannerState((state) => state.lastExportAt);
  const rowDefaults = { hasChevron: true, isDisabled: runningTask !== null };

  async function reportExport(task: Promise<ExportResult | null>, successMessage?: string) {
    const result = await task;
    if (result === 'written' && successMessage) showToast({ message: successMessage });
    if (result === 'failed' || result === 'writtenOverImportLimit') {
      showToast({
        message: t(`backup.${result}.title`),
        detail: t(`backup.${result}.message`),
        isError: true,
      });
    }
  }

  return (
    <MenuCard
      items={[
        {
          ...rowDefaults,
          icon: 'share-outline',
          label: t('backup.export'),
          detail: lastExportAt
            ? t('backup.lastExport', { date: formatDate(lastExportAt, 'date') })
            : t('backup.noExport'),
          isBusy: runningTask === 'share',
          // No success message: the share sheet resolves in the same way when it is cancelled.
          onPress: () => void reportExport(shareBackup()),
        },
        saveBackup !== null && {
          ...rowDefaults,
          icon: 'folder-outline',
          label: t('backup.save'),
          isBusy: runningTask === 'save',
          onPress: () => void reportExport(saveBackup(), t('backup.saved')),
        },
        {
          ...rowDefaults,
          icon: 'download-outline',
          label: t('backup.import'),
          isBusy: runningTask === 'import',
          onPress: openPicker,
        },
      ]}
    />
  );
}
