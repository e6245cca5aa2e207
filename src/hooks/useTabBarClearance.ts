import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BAR_HEIGHT, TAB_BAR_OVERHANG } from '../theme/metrics';

/** The distance from the bottom edge at which content is clear of the tab bar and its button. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + TAB_BAR_OVERHANG + spacing.md;
}
