import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import type { TreeRow } from '../../../domain/treeRows';

const LAYOUT_DELAY_MS = 100;

/** Returns to the top when a filter changes, and scrolls to `scrollTargetGoalId`. */
export function useTreeScrolling(
  listRef: RefObject<FlatList<TreeRow> | null>,
  rows: readonly TreeRow[],
): Pick<FlatListProps<TreeRow>, 'onScrollToIndexFailed' | 'onScrollBeginDrag'> {
  const { clearScrollTarget } = useActions();
  const targetGoalId = usePlannerState((state) => state.scrollTargetGoalId);
  const filterKey = usePlannerState((state) => `${state.areaFilter ?? ''}:${state.searchQuery}`);
  const hasScrollFailedRef = useRef(false);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, filterKey]);

  useEffect(() => {
    if (targetGoalId === null) return;
    const index = rows.findIndex(({ goalId }) => goalId === targetGoalId);
    // Rows vary in height, so a distant row is approached until the list has measured it.
    const timer = setInterval(() => {
      hasScrollFailedRef.current = false;
      if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
      if (!(hasScrollFailedRef.current as boolean)) clearScrollTarget();
    }, LAYOUT_DELAY_MS);
    return () => clearInterval(timer);
  }, [listRef, rows, targetGoalId, clearScrollTarget]);

  return {
    onScrollBeginDrag: clearScrollTarget,
    onScrollToIndexFailed: ({ index, averageItemLength }) => {
      hasScrollFailedRef.current = true;
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    },
  };
}
