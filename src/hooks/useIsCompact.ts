import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const COMPACT_WIDTH = 350;

/** True on a narrow phone, and on any phone whose text is enlarged to the same effect. */
export function useIsCompact(): boolean {
  return useSafeAreaFrame().width / useWindowDimensions().fontScale < COMPACT_WIDTH;
}
