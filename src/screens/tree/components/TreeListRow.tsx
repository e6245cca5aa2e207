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

export const TreeListRow = memo(function TreeListRow(props: TreeRow & { isLastInCard: boolean }) {
  const { kind, goalId, isExpanded, isLastInCard } = props;
  const view = usePlannerState((state) => selectGoalView(state, goalId));
  if (kind === 'completedHeader') return <CompletedHeader isExpanded={isExpanded} />;
  if (!view) return null;

  const GoalRow = GOAL_ROWS[kind];
  return (
    <CardSegment
      testID="tree-row"
      isFirst={kind === 'large'}
      isLast={isLastInCard}
      style={isLastInCard && styles.lastRow}
    >
      <GoalRow {...view} isExpanded={isExpanded} />
    </CardSegment>
  );
});

const styles = StyleSheet.create({ lastRow: { marginBottom: spacing.md } });
