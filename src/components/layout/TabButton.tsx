import { View } from 'react-native';

import { radii } from '../../theme/metrics';
import { selectStyles } from '../../theme/selectStyles';
import { createThemedStyles } from '../../theme/ThemeContext';
import { FIXED_SHAPE_FONT_SCALE } from '../../theme/typography';
import { Icon, type IconName } from '../common/Icon';
import { PressableRow } from '../common/PressableRow';
import { Typography } from '../common/Typography';

export interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ label, icon, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <PressableRow
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={selectStyles(styles, 'pill', { selectedPill: isSelected })} collapsable={false}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Typography variant="small" color={color} maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
        {label}
      </Typography>
    </PressableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: 4 },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selectedPill: { backgroundColor: colors.surfaceMuted },
}));
