import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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

export function TreeList() {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<TreeRow>>(null);
  const rows = usePlannerState(selectTreeRows, areTreeRowsEqual);
  const searchQuery = usePlannerState((state) => state.searchQuery);
  useTreeScrolling(listRef, rows);
  useScrollToTop(listRef);
  useFinishedGoalFeedback();

  return (
    <FlashList
      ref={listRef}
      testID="tree-list"
      data={rows}
      keyExtractor={({ kind, goalId }) => `${kind}:${goalId}`}
      getItemType={({ kind }) => kind}
      renderItem={({ item, index }) => (
        // The key stops a recycled row from animating from the progress of its previous goal.
        <TreeListRow key={item.goalId} {...item} nextKind={rows[index + 1]?.kind} />
      )}
      // Anchoring would follow a goal that moves or becomes completed.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useTabContentStyle()}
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
