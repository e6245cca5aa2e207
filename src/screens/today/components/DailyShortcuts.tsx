import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import { Chip, ChipScroller } from '../../../components/common/Chip';
import { listCopyableItems, listFrequentItems } from '../../../domain/dailyShortcuts';
import type { DateKey } from '../../../domain/dates';
import { spacing } from '../../../theme/metrics';

export function DailyShortcuts({ today }: { today: DateKey }) {
  const { t } = useTranslation();
  const { copyFromYesterday, addDailyGoalOnce } = useActions();
  const dailyGoalsByMonth = usePlannerState((state) => state.data.dailyGoalsByMonth);
  const copyableCount = listCopyableItems(dailyGoalsByMonth, today).length;
  const frequentItems = listFrequentItems(dailyGoalsByMonth, today);
  if (copyableCount === 0 && frequentItems.length === 0) return null;

  return (
    <View style={styles.container}>
      <ChipScroller>
        {copyableCount > 0 && (
          <Chip
            icon="copy-outline"
            text={t('today.copy', { count: copyableCount })}
            onPress={copyFromYesterday}
          />
        )}
        {frequentItems.map((item) => (
          <Chip
            key={item.id}
            icon="add"
            text={item.text}
            label={t('today.addFrequent', { text: item.text })}
            onPress={() => addDailyGoalOnce(item)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
