import type { BuiltInArea } from '../domain/areas';

export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#F3ECE3',
  sheet: '#F3ECE3',
  surface: '#FFFBF6',
  surfaceMuted: '#EAE0D3',
  border: '#E4D9CB',
  outline: '#927B68',
  textPrimary: '#1E130E',
  textSecondary: '#655142',
  primary: '#6B3F22',
  onPrimary: '#FFF8F0',
  danger: '#A5301D',
  dangerSurface: '#FAE6DF',
  inverseSurface: '#1E130E',
  onInverseSurface: '#FFF8F0',
  inverseAccent: '#F2BE8C',
  heroStart: '#7A4827',
  heroEnd: '#35200F',
  onHero: '#FFF8F0',
  onHeroSecondary: '#EBD5BF',
  heroAccent: '#F2BE8C',
  heroTrack: '#FFF8F029',
  activityLow: '#DCC9B6',
  activityMedium: '#BC9C80',
  scrim: '#1E130E73',
  shadow: '#1E130E24',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

interface ColorPair {
  background: ColorName | null;
  text: ColorName;
}

const dark: Colors = {
  background: '#150D09',
  sheet: '#2C1E17',
  surface: '#241812',
  surfaceMuted: '#37281F',
  border: '#38291F',
  outline: '#8F7562',
  textPrimary: '#F4ECE3',
  textSecondary: '#BCA795',
  primary: '#E0A676',
  onPrimary: '#1E130E',
  danger: '#F2937F',
  dangerSurface: '#3D1E17',
  inverseSurface: '#F4ECE3',
  onInverseSurface: '#1E130E',
  inverseAccent: '#6B3F22',
  heroStart: '#64391D',
  heroEnd: '#2C1A0F',
  onHero: '#FFF8F0',
  onHeroSecondary: '#EBD5BF',
  heroAccent: '#F2BE8C',
  heroTrack: '#FFF8F029',
  activityLow: '#553D2C',
  activityMedium: '#7F5B40',
  scrim: '#000000A6',
  shadow: '#00000066',
};

export const COLORS: Record<ColorScheme, Colors> = { light, dark };

export const AREA_COLORS: Record<ColorScheme, Record<BuiltInArea, string>> = {
  light: {
    Health: '#356B42',
    Career: '#2B5F8C',
    Learning: '#6F4C99',
    Finance: '#7C5A06',
    Relationships: '#A13856',
    Hobbies: '#9E4314',
    Mind: '#1A6868',
    Other: '#665A51',
  },
  dark: {
    Health: '#8BC998',
    Career: '#8FBBE4',
    Learning: '#C2A7E8',
    Finance: '#DDB95B',
    Relationships: '#EE9DB3',
    Hobbies: '#F0A272',
    Mind: '#76C9C5',
    Other: '#BAADA1',
  },
};

/** Returns the six-digit hex `color` at 12% opacity, as a background for text in that colour. */
export function toTint(color: string): string {
  return `${color}1F`;
}

export const ACTIVITY_COLORS = {
  none: { background: 'surface', text: 'textSecondary' },
  low: { background: 'activityLow', text: 'textPrimary' },
  medium: { background: 'activityMedium', text: 'textPrimary' },
  high: { background: 'primary', text: 'onPrimary' },
} as const satisfies Record<string, ColorPair>;

export const BUTTON_COLORS = {
  primary: { background: 'primary', text: 'onPrimary' },
  secondary: { background: 'surfaceMuted', text: 'textPrimary' },
  danger: { background: 'danger', text: 'onPrimary' },
  dangerSecondary: { background: 'surfaceMuted', text: 'danger' },
  text: { background: null, text: 'primary' },
} as const satisfies Record<string, ColorPair>;
