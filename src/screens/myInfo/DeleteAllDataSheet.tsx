import { useTranslation } from 'react-i18next';

import { useActions } from '../../application/PlannerContext';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Confirmation } from '../../components/common/Confirmation';
import { Notice } from '../../components/common/Notice';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import type { RootScreenProps } from '../../navigation/routes';

export function DeleteAllDataSheet({ navigation }: RootScreenProps<'DeleteAllData'>) {
  const { t } = useTranslation();
  const { deleteAllData } = useActions();
  const { isRunning, hasFailed, startTask } = useAsyncTask(deleteAllData);
  const closeSheet = () => {
    if (!isRunning) navigation.goBack();
  };

  return (
    <BottomSheet onClose={closeSheet}>
      <Confirmation
        title={t('deleteAll.title')}
        message={t('deleteAll.message')}
        confirmLabel={t('deleteAll.confirm')}
        isDestructive
        isBusy={isRunning}
        onConfirm={startTask}
        onCancel={closeSheet}
      >
        {hasFailed && <Notice title={t('deleteAll.failed')} message={t('storage.unchanged')} />}
      </Confirmation>
    </BottomSheet>
  );
}
