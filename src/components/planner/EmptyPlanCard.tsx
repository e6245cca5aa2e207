import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NEW_LARGE_GOAL } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';

export function EmptyPlanCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState title={t('goals.emptyTitle')} message={t('goals.emptyMessage')}>
        <Button
          icon="add"
          label={t('goals.addLarge')}
          onPress={() => navigation.navigate('GoalEditor', NEW_LARGE_GOAL)}
        />
        <Button
          variant="text"
          label={t('templates.open')}
          onPress={() => navigation.navigate('Templates')}
        />
      </EmptyState>
    </Card>
  );
}
