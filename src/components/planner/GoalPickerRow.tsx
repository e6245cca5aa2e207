import { View } from 'react-native';

import { AreaIcon } from './AreaBadge';
import type { GoalNode } from '../../domain/goalTree';
import { radii, spacing } from '../../theme/metrics';
import { selectStyles } from '../../theme/selectStyles';
import { createThemedStyles } from '../../theme/ThemeContext';
import { CheckMark } from '../common/Checkbox';
import { PressableRow } from '../common/PressableRow';
import { Typography } from '../common/Typography';

interface GoalPickerOptionProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
}

export function GoalPickerOption({ title, isSelected, onPress }: GoalPickerOptionProps) {
  const styles = useStyles();
  return (
    <PressableRow
      role="radio"
      label={title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, selectStyles(styles, 'option', { selectedOption: isSelected })]}
    >
      <Typography style={styles.title}>{title}</Typography>
      <CheckMark isChecked={isSelected} />
    </PressableRow>
  );
}

/** An ancestor of the options that follow it. */
export function GoalPickerHeading({ node: { goal, area } }: { node: GoalNode }) {
  const styles = useStyles();
  const isLarge = goal.level === 'large';
  return (
    <View style={[styles.row, selectStyles(styles, 'heading', { largeHeading: isLarge })]}>
      {isLarge && <AreaIcon area={area} />}
      <Typography
        role="heading"
        variant={isLarge ? 'title' : 'caption'}
        color={isLarge ? 'textPrimary' : 'textSecondary'}
        style={styles.title}
      >
        {goal.title}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: 6 },
  option: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary },
  heading: { marginTop: spacing.xs },
  largeHeading: { marginTop: spacing.md },
  title: { flex: 1 },
}));
