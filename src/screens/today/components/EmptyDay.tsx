import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';

export function EmptyDay({ isToday }: { isToday: boolean }) {
  const { t } = useTranslation();
  return (
    <Card>
      {isToday ? (
        <EmptyState icon="sunny" title={t('today.emptyTitle')} message={t('today.emptyMessage')} />
      ) : (
        <EmptyState
          icon="cafe"
          title={t('today.otherEmptyTitle')}
          message={t('today.otherEmptyMessage')}
        />
      )}
    </Card>
  );
}
