import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';
import { HEADING_FONT_SCALE, textStyles, type TextVariant } from '../../theme/typography';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** An area colour; overrides `color`. */
  tint?: string;
  isCentered?: boolean;
  /** Uses figures of equal width, so that a changing number does not shift its neighbours. */
  isNumeric?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'textPrimary',
  tint,
  isCentered,
  isNumeric,
  style,
  ...textProps
}: TypographyProps) {
  const colors = useColors();
  const isLarge = variant === 'display' || variant === 'heading' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? HEADING_FONT_SCALE : undefined}
      {...textProps}
      style={[
        textStyles[variant],
        { color: tint ?? colors[color] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
