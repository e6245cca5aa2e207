import { View } from 'react-native';

import { usePlannerState } from '../../../application/PlannerContext';
import { selectDayCompletion } from '../../../application/selectors';
import { PressableRow } from '../../../components/common/PressableRow';
import { Typography } from '../../../components/common/Typography';
import { getDayOfMonth, type DateKey } from '../../../domain/dates';
import { getActivityLevel } from '../../../domain/history';
import { useDayDescription } from '../../../hooks/useDayDescription';
import { ACTIVITY_COLORS } from '../../../theme/colors';
import { radii } from '../../../theme/metrics';
import { selectStyles } from '../../../theme/selectStyles';
import { createThemedStyles, useColors } from '../../../theme/ThemeContext';
import { HEADING_FONT_SCALE } from '../../../theme/typography';

interface CalendarDayProps {
  date: DateKey;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({ date, isSelected, isDisabled, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const colors = useColors();
  const completion = usePlannerState((state) => selectDayCompletion(state, date));
  const { background, text } = ACTIVITY_COLORS[getActivityLevel(completion)];

  return (
    <PressableRow
      label={useDayDescription(date, completion)}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={selectStyles(styles, 'day', { selected: isSelected })}
    >
      <View style={[styles.tile, !isDisabled && { backgroundColor: colors[background] }]}>
        <Typography
          variant="caption"
          color={isDisabled ? 'outline' : text}
          maxFontSizeMultiplier={HEADING_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Typography>
      </View>
    </PressableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    padding: 1.5,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.small + 3,
  },
  selected: { borderColor: colors.primary },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
}));
