// Imported by weight: the package root would bundle all 18 font files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** The scale limit of text inside a shape of fixed size, such as a ring or the tab bar. */
export const FIXED_SHAPE_FONT_SCALE = 1.2;
/** The scale limit of headings, and of text that cannot scroll or wrap. */
export const HEADING_FONT_SCALE = 1.4;

export const textStyles = StyleSheet.create({
  display: { fontFamily: 'Inter_700Bold', fontSize: 32, lineHeight: 40, letterSpacing: -0.64 },
  heading: { fontFamily: 'Inter_600SemiBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  chip: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  small: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  // No lineHeight: it displaces the text of a single-line input on iOS.
  input: { fontFamily: 'Inter_400Regular', fontSize: 16 },
});

export type TextVariant = keyof typeof textStyles;
