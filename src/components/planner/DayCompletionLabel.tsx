import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isComplete, type Completion } from '../../domain/history';
import { spacing } from '../../theme/metrics';
import { CompletionPulse } from '../common/CompletionPulse';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';

export function DayCompletionLabel({ completion }: { completion: Completion }) {
  const { t } = useTranslation();
  const isDayComplete = isComplete(completion);
  return (
    <CompletionPulse isComplete={isDayComplete}>
      <View style={styles.row}>
        {isDayComplete && <Icon name="trophy" size={16} />}
        <Typography variant="label" isNumeric>
          {t('today.completion', { ...completion })}
        </Typography>
      </View>
    </CompletionPulse>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
