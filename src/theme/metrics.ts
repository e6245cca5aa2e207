export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 40 } as const;

export const radii = {
  small: 10,
  control: 14,
  card: 18,
  hero: 22,
  sheet: 24,
  tabBar: 28,
  round: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 60;
/** How far the centre button extends above the tab bar. */
export const TAB_BAR_OVERHANG = 16;
