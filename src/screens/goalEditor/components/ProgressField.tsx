import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlannerState } from '../../../application/PlannerContext';
import { selectGoalNode } from '../../../application/selectors';
import { Card } from '../../../components/common/Card';
import { ProgressSlider } from '../../../components/common/ProgressSlider';
import { Typography } from '../../../components/common/Typography';
import { getLinkedCompletion } from '../../../domain/history';
import { useAreaColor } from '../../../hooks/useAreaAppearance';
import { spacing } from '../../../theme/metrics';

interface ProgressFieldProps {
  goalId: string | undefined;
  parentId: string | null;
  value: number;
  onChange: (progress: number) => void;
}

function LinkedCompletion({ goalId }: { goalId: string }) {
  const { t } = useTranslation();
  const dailyGoalsByMonth = usePlannerState((state) => state.data.dailyGoalsByMonth);
  const { doneCount, totalCount } = getLinkedCompletion(dailyGoalsByMonth, goalId);
  return (
    <Typography variant="caption" color="textSecondary" style={styles.linked}>
      {totalCount > 0
        ? t('editor.linkedDone', { doneCount, count: totalCount })
        : t('editor.noLinkedGoals')}
    </Typography>
  );
}

export function ProgressField({ goalId, parentId, value, onChange }: ProgressFieldProps) {
  const { t } = useTranslation();
  const color = useAreaColor(
    usePlannerState((state) => selectGoalNode(state, parentId)?.area ?? ''),
  );
  return (
    <View style={styles.field}>
      <Typography variant="label">{t('editor.progress')}</Typography>
      <Card style={styles.card}>
        <ProgressSlider
          label={t('editor.progress')}
          value={value}
          tint={color}
          onCommit={onChange}
        />
        {goalId !== undefined && <LinkedCompletion goalId={goalId} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginBottom: spacing.xl },
  card: { paddingVertical: spacing.xs },
  linked: { paddingBottom: spacing.sm },
});
