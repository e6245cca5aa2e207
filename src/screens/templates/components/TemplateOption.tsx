import { View } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { Typography } from '../../../components/common/Typography';
import { AreaIcon } from '../../../components/planner/AreaBadge';
import { useAreaColor } from '../../../hooks/useAreaAppearance';
import { radii, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { HEADING_FONT_SCALE } from '../../../theme/typography';

interface TemplateOptionProps {
  title: string;
  area: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TemplateOption({ title, area, isSelected, onPress }: TemplateOptionProps) {
  const styles = useStyles();
  const color = useAreaColor(area);
  return (
    <PressableScale
      role="radio"
      label={title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && { borderColor: color }]}
    >
      <View style={styles.icons}>
        <AreaIcon area={area} />
        {isSelected && <Icon name="checkmark-circle" size={22} tint={color} />}
      </View>
      <Typography variant="label" maxFontSizeMultiplier={HEADING_FONT_SCALE}>
        {title}
      </Typography>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
}));
