import { useTranslation } from 'react-i18next';

import type { IconName } from '../components/common/Icon';
import { getAreaColorKey, isBuiltInArea, type BuiltInArea } from '../domain/areas';
import { AREA_COLORS } from '../theme/colors';
import { useThemeScheme } from '../theme/ThemeContext';

const AREA_ICONS: Record<BuiltInArea, IconName> = {
  Health: 'fitness',
  Career: 'briefcase',
  Learning: 'book',
  Finance: 'wallet',
  Relationships: 'people',
  Hobbies: 'color-palette',
  Mind: 'leaf',
  Other: 'shapes',
};

export function useAreaColor(area: string): string {
  return AREA_COLORS[useThemeScheme()][getAreaColorKey(area)];
}

export function useAreaAppearance(area: string): { label: string; icon: IconName; color: string } {
  const { t } = useTranslation();
  const color = useAreaColor(area);
  return isBuiltInArea(area)
    ? { label: t(`areas.${area}`), icon: AREA_ICONS[area], color }
    : { label: area, icon: 'pricetag', color };
}
