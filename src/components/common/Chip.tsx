import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { HEADING_FONT_SCALE } from '../../theme/typography';

interface ChipProps {
  text: string;
  /** The accessibility label, if `text` alone does not name the action. */
  label?: string;
  onPress: () => void;
  icon?: IconName;
  tint?: string;
  /** Set for a chip that is one of several exclusive options. */
  isSelected?: boolean;
}

export function Chip({ text, label = text, onPress, icon, tint, isSelected }: ChipProps) {
  const styles = useStyles();
  const colors = useColors();
  const accentColor = tint ?? colors.primary;
  return (
    <PressableScale
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          isSelected && { backgroundColor: accentColor, borderColor: accentColor },
        ]}
      >
        {icon && <Icon name={icon} size={15} tint={isSelected ? colors.onPrimary : accentColor} />}
        <Typography
          variant="chip"
          color={isSelected ? 'onPrimary' : 'textPrimary'}
          numberOfLines={1}
          maxFontSizeMultiplier={HEADING_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </Typography>
      </View>
    </PressableScale>
  );
}

/** A row of chips that scrolls to the edges of a padded screen. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { justifyContent: 'center', maxWidth: 280, paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
