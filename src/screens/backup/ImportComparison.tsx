import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlannerState } from '../../application/PlannerContext';
import { Card } from '../../components/common/Card';
import { Typography } from '../../components/common/Typography';
import { listAllDailyGoals, type PlannerData } from '../../domain/plannerData';
import { spacing } from '../../theme/metrics';

/** `data` is null if it could not be read. */
function RecordCounts({ title, data }: { title: string; data: PlannerData | null }) {
  const { t } = useTranslation();
  const lines = data
    ? [
        t('counts.goal', { count: data.goals.length }),
        t('counts.daily', { count: listAllDailyGoals(data.dailyGoalsByMonth).length }),
      ]
    : [t('backup.unreadableCounts')];
  return (
    <Card accessible role="img" aria-label={`${title}: ${lines.join(', ')}`} style={styles.card}>
      <Typography variant="label">{title}</Typography>
      {lines.map((line) => (
        <Typography key={line} variant="caption" color="textSecondary">
          {line}
        </Typography>
      ))}
    </Card>
  );
}

export function ImportComparison({ backupData }: { backupData: PlannerData }) {
  const { t } = useTranslation();
  const currentData = usePlannerState((state) =>
    state.phase === 'unreadable' ? null : state.data,
  );
  return (
    <View style={styles.row}>
      <RecordCounts title={t('backup.current')} data={currentData} />
      <RecordCounts title={t('backup.incoming')} data={backupData} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.md },
});
