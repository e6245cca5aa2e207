import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { ImportError } from '../application/actions/backupActions';
import { useActions, usePlannerState } from '../application/PlannerContext';
import { showToast } from '../components/common/toast';
import type { FieldLocation } from '../domain/exportFile';
import { truncateText } from '../domain/text';

const MAX_QUOTED_LENGTH = 40;

function describeLocation({ section, position, field }: FieldLocation, t: TFunction) {
  return { field, subject: t(`backup.subjects.${section ?? 'file'}`, { position }) };
}

function describeCause(error: ImportError, t: TFunction): string {
  switch (error.code) {
    case 'missingField':
      return t('backup.causes.missingField', describeLocation(error.location, t));
    case 'invalidValue': {
      const value = truncateText(JSON.stringify(error.value), MAX_QUOTED_LENGTH);
      return t('backup.causes.invalidValue', { ...describeLocation(error.location, t), value });
    }
    case 'missingParent':
    case 'wrongParentLevel':
      return t(`backup.causes.${error.code}`, {
        title: truncateText(error.title, MAX_QUOTED_LENGTH),
      });
    default:
      return t(`backup.causes.${error.code}`);
  }
}

/** Opens the file picker. A valid file opens `ImportSheet`; any other shows its cause. */
export function useBackupPicker() {
  const { t } = useTranslation();
  const { pickBackup } = useActions();
  const isPicking = usePlannerState((state) => state.runningBackupTask === 'import');

  async function openPicker() {
    const error = await pickBackup();
    if (!error) return;
    showToast({ message: t('backup.invalid'), detail: describeCause(error, t), isError: true });
  }

  return { isPicking, openPicker: () => void openPicker() };
}
