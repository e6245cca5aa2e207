import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AddChildRow } from './AddChildRow';
import { CompletedHeader } from './CompletedHeader';
import { DetailGoalRow } from './DetailGoalRow';
import { LargeGoalRow } from './LargeGoalRow';
import { MiddleGoalRow } from './MiddleGoalRow';
import { usePlannerState } from '../../../application/PlannerContext';
import { selectGoalView } from '../../../application/selectors';
import { CardSegment } from '../../../components/common/Card';
import type { TreeRow } from '../../../domain/treeRows';
import { spacing } from '../../../theme/metrics';

const GOAL_ROWS = {
  large: LargeGoalRow,
  middle: MiddleGoalRow,
  detail: DetailGoalRow,
  addChild: AddChildRow,
};

interface TreeListRowProps extends TreeRow {
  nextKind: TreeRow['kind'] | undefined;
}

export const TreeListRow = memo(function TreeListRow(props: TreeListRowProps) {
  const { kind, goalId, isExpanded, nextKind } = props;
  const view = usePlannerState((state) => selectGoalView(state, goalId));
  if (kind === 'completedHeader') return <CompletedHeader isExpanded={isExpanded} />;
  if (!view) return null;

  const isFirstInCard = kind === 'large';
  const isLastInCard = !nextKind || nextKind === 'large' || nextKind === 'completedHeader';
  const GoalRow = GOAL_ROWS[kind];
  return (
    <CardSegment
      testID="tree-row"
      isFirst={isFirstInCard}
      isLast={isLastInCard}
      style={[!isFirstInCard && styles.innerRow, isLastInCard && styles.lastRow]}
    >
      <GoalRow {...view} isExpanded={isExpanded} precedesDetailGoal={nextKind === 'detail'} />
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  // The list ignores height changes of one point, so rows overlap to hide the resulting gap.
  innerRow: { marginTop: -1, paddingTop: 1 },
  lastRow: { marginBottom: spacing.md },
});
