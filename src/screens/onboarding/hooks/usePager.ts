import { useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Tracks the page of a horizontal scroll view that is moved by swipes and by `showPage`. */
export function usePager(pageWidth: number) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [pageIndex, setPageIndex] = useState(0);
  // While `showPage` scrolls, the pages that it passes must not become current.
  const targetIndexRef = useRef<number | null>(null);

  function showPage(index: number) {
    targetIndexRef.current = index;
    setPageIndex(index);
    scrollRef.current?.scrollTo({ x: index * pageWidth, animated: !isMotionReduced });
  }

  const scrollProps: ScrollViewProps = {
    onScrollBeginDrag: () => {
      targetIndexRef.current = null;
    },
    onScroll: ({ nativeEvent }) => {
      const visibleIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
      if (visibleIndex === targetIndexRef.current) targetIndexRef.current = null;
      if (targetIndexRef.current === null) setPageIndex(visibleIndex);
    },
    scrollEventThrottle: 16,
  };

  return { scrollRef, scrollProps, pageIndex, showPage };
}
