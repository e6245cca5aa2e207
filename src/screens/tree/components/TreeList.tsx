import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { TreeListRow } from './TreeListRow';
import { usePlannerState } from '../../../application/PlannerContext';
import { selectTreeRows } from '../../../application/selectors';
import { Typography } from '../../../components/common/Typography';
import { useTabContentStyle } from '../../../components/layout/TabScreen';
import { NoSearchResults } from '../../../components/planner/NoSearchResults';
import { areTreeRowsEqual, type TreeRow } from '../../../domain/treeRows';
import { spacing } from '../../../theme/metrics';
import { useFinishedGoalFeedback } from '../hooks/useFinishedGoalFeedback';
import { useTreeScrolling } from '../hooks/useTreeScrolling';

function isCardBoundary(nextRow: TreeRow | undefined): boolean {
  return !nextRow || nextRow.kind === 'large' || nextRow.kind === 'completedHeader';
}

export function TreeList() {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<TreeRow>>(null);
  const rows = usePlannerState(selectTreeRows, areTreeRowsEqual);
  const searchQuery = usePlannerState((state) => state.searchQuery);
  const scrollProps = useTreeScrolling(listRef, rows);
  useScrollToTop(listRef);
  useFinishedGoalFeedback();

  return (
    <FlatList
      ref={listRef}
      testID="tree-list"
      data={rows}
      keyExtractor={({ kind, goalId }) => `${kind}:${goalId}`}
      renderItem={({ item, index }) => (
        <TreeListRow {...item} isLastInCard={isCardBoundary(rows[index + 1])} />
      )}
      initialNumToRender={10}
      windowSize={5}
      // Clipping would detach the rows that the scroll to a goal has to measure.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useTabContentStyle()}
      {...scrollProps}
      ListEmptyComponent={<NoSearchResults query={searchQuery} />}
      ListFooterComponent={
        rows.length > 0 ? (
          <Typography variant="caption" color="textSecondary" isCentered style={styles.hint}>
            {t('tree.menuHint')}
          </Typography>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: spacing.xs } });
