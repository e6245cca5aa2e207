import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddChildButton } from './AddChildButton';
import { GoalTitle, type GoalRowProps } from './GoalTitle';
import { TileGrid } from './TileGrid';
import { CompletionPulse } from '../../../components/common/CompletionPulse';
import { Icon } from '../../../components/common/Icon';
import { Typography } from '../../../components/common/Typography';
import { AreaBadge } from '../../../components/planner/AreaBadge';
import { toDisplayPercent } from '../../../domain/progress';
import { MAX_PROGRESS } from '../../../domain/schemas';
import { useAreaColor } from '../../../hooks/useAreaAppearance';
import { spacing } from '../../../theme/metrics';

export function LargeGoalRow(props: GoalRowProps) {
  const { goal, area, progress } = props;
  const { t } = useTranslation();
  const color = useAreaColor(area);
  const isComplete = progress === MAX_PROGRESS;
  const tiles = (
    <CompletionPulse isComplete={isComplete}>
      <TileGrid goalId={goal.id} area={area} />
    </CompletionPulse>
  );

  return (
    <View style={styles.row}>
      <GoalTitle {...props} leading={tiles} style={styles.title}>
        <View style={styles.summary}>
          <AreaBadge area={area} />
          <Typography variant="label" tint={color} isNumeric>
            {t('common.percent', { value: toDisplayPercent(progress) })}
          </Typography>
          {isComplete && <Icon name="trophy" size={15} tint={color} />}
        </View>
      </GoalTitle>
      <AddChildButton parent={goal} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  title: { flex: 1, paddingLeft: spacing.lg, paddingVertical: 14 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    marginTop: spacing.xs,
  },
});
