import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportComparison } from './ImportComparison';
import { useActions } from '../../application/PlannerContext';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Confirmation } from '../../components/common/Confirmation';
import { Notice } from '../../components/common/Notice';
import { hideToast, showToast } from '../../components/common/toast';
import type { Backup } from '../../domain/exportFile';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useDateFormatter } from '../../hooks/useDateFormatter';

export function ImportSheet({ backup }: { backup: Backup }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { confirmImport, cancelImport } = useActions();
  const { isRunning, hasFailed, startTask } = useAsyncTask(async () => {
    const isImported = await confirmImport();
    if (isImported) showToast({ message: t('backup.restored') });
    return isImported;
  });
  const closeSheet = () => {
    if (!isRunning) cancelImport();
  };

  useEffect(() => {
    // An Undo that is still on screen refers to the data that is about to be replaced.
    hideToast();
  }, []);

  return (
    <BottomSheet onClose={closeSheet}>
      <Confirmation
        title={t('backup.confirmTitle')}
        message={t('backup.confirmMessage', {
          name: backup.data.profile.name,
          date: formatDate(backup.exportedAt, 'date'),
        })}
        confirmLabel={t('backup.replace')}
        isDestructive
        isBusy={isRunning}
        onConfirm={startTask}
        onCancel={closeSheet}
      >
        <ImportComparison backupData={backup.data} />
        {hasFailed && <Notice title={t('backup.replaceFailed')} message={t('storage.unchanged')} />}
      </Confirmation>
    </BottomSheet>
  );
}
