import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwipeToDelete } from './SwipeToDelete';
import { usePlannerState } from '../../../application/PlannerContext';
import { selectGoalView } from '../../../application/selectors';
import { CardSegment, Divider } from '../../../components/common/Card';
import { Checkbox } from '../../../components/common/Checkbox';
import { PressableRow } from '../../../components/common/PressableRow';
import { Typography } from '../../../components/common/Typography';
import { LinkedGoalLabel } from '../../../components/planner/LinkedGoalLabel';
import type { DailyGoal } from '../../../domain/schemas';
import { useDailyGoalDeletion } from '../../../hooks/useDailyGoalDeletion';
import { useDailyGoalToggle } from '../../../hooks/useDailyGoalToggle';
import { spacing } from '../../../theme/metrics';
import { selectStyles } from '../../../theme/selectStyles';

interface DailyGoalRowProps {
  item: DailyGoal;
  isEditable: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export const DailyGoalRow = memo(function DailyGoalRow(props: DailyGoalRowProps) {
  const { item, isEditable, isFirst, isLast } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toggleDailyGoal = useDailyGoalToggle();
  const deleteDailyGoal = useDailyGoalDeletion();
  const link = usePlannerState((state) => selectGoalView(state, item.linkedGoalId));

  const text = (
    <>
      <Typography
        color={item.done ? 'textSecondary' : 'textPrimary'}
        style={selectStyles(styles, 'text', { textDone: item.done })}
      >
        {item.text}
      </Typography>
      {link && <LinkedGoalLabel title={link.goal.title} area={link.area} />}
    </>
  );
  const checkbox = (
    <Checkbox
      label={item.text}
      accessibilityHint={link && t('link.linkedTo', { title: link.goal.title })}
      isChecked={item.done}
      onPress={() => toggleDailyGoal(item)}
    />
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.segment}>
      {isEditable ? (
        <SwipeToDelete onDelete={() => deleteDailyGoal(item)}>
          <View style={styles.row}>
            {checkbox}
            <PressableRow
              label={t('today.edit', { text: item.text })}
              accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
              onAccessibilityAction={() => deleteDailyGoal(item)}
              onPress={() =>
                navigation.navigate('DailyGoalEditor', { id: item.id, date: item.date })
              }
              style={styles.content}
            >
              {text}
            </PressableRow>
          </View>
        </SwipeToDelete>
      ) : (
        <View style={styles.row}>
          {checkbox}
          <View style={styles.content}>{text}</View>
        </View>
      )}
      <View style={styles.divider}>{!isLast && <Divider />}</View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  segment: { overflow: 'hidden' },
  row: { flexDirection: 'row', gap: 2, paddingLeft: 7, paddingRight: spacing.lg },
  content: { flex: 1, justifyContent: 'center', minHeight: 56, paddingVertical: 10 },
  text: { lineHeight: 22 },
  textDone: { textDecorationLine: 'line-through' },
  divider: { paddingHorizontal: spacing.lg },
});
