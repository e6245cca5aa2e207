import { useTranslation } from 'react-i18next';

import { useActions, usePlannerState } from '../../application/PlannerContext';
import { Notice } from '../common/Notice';

export function StorageNotices() {
  const { t } = useTranslation();
  const { retrySave, dismissCapacityNotice } = useActions();
  const hasWriteFailed = usePlannerState((state) => state.hasWriteFailed);
  const isOverCapacity = usePlannerState((state) => state.isOverCapacity);
  return (
    <>
      {hasWriteFailed && (
        <Notice
          title={t('storage.writeFailedTitle')}
          message={t('storage.writeFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => void retrySave() }}
        />
      )}
      {isOverCapacity && (
        <Notice
          title={t('storage.overCapacityTitle')}
          message={t('storage.overCapacityMessage')}
          action={{ label: t('common.ok'), onPress: dismissCapacityNotice }}
        />
      )}
    </>
  );
}
