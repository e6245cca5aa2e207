import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK_BARS } from '../../theme/brandMark';
import { useColors } from '../../theme/ThemeContext';

export function BrandMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" fill={colors.primary}>
      {BRAND_MARK_BARS.map(({ path, opacity }) => (
        <Path key={path} d={path} opacity={opacity} />
      ))}
    </Svg>
  );
}
