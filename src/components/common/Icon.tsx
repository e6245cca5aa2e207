import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** An area colour; overrides `color`. */
  tint?: string;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 20, color = 'primary', tint }: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
}
