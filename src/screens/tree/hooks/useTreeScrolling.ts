import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import type { TreeRow } from '../../../domain/treeRows';

const LAYOUT_DELAY_MS = 100;
/** The last rows of the viewport can be behind the tab bar. */
const COVERED_ROW_COUNT = 3;

/** Returns to the top when a filter changes, and scrolls to `scrollTargetGoalId`. */
export function useTreeScrolling(
  listRef: RefObject<FlashListRef<TreeRow> | null>,
  rows: readonly TreeRow[],
): void {
  const { clearScrollTarget } = useActions();
  const targetGoalId = usePlannerState((state) => state.scrollTargetGoalId);
  const filterKey = usePlannerState((state) => `${state.areaFilter ?? ''}:${state.searchQuery}`);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, filterKey]);

  useEffect(() => {
    if (targetGoalId === null) return;
    const timer = setTimeout(() => {
      const list = listRef.current;
      const index = rows.findIndex(({ goalId }) => goalId === targetGoalId);
      if (list && index >= 0) {
        const { startIndex, endIndex } = list.computeVisibleIndices();
        const isInView = index > startIndex && index <= endIndex - COVERED_ROW_COUNT;
        if (!isInView) void list.scrollToIndex({ index, viewPosition: 0.3, animated: true });
      }
      clearScrollTarget();
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [listRef, rows, targetGoalId, clearScrollTarget]);
}
