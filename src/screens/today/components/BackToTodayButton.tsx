import { useTranslation } from 'react-i18next';

import { useActions } from '../../../application/PlannerContext';
import { Button } from '../../../components/common/Button';

export function BackToTodayButton() {
  const { t } = useTranslation();
  const { showToday } = useActions();
  return (
    <Button
      variant="secondary"
      icon="today-outline"
      label={t('today.backToToday')}
      onPress={showToday}
    />
  );
}
