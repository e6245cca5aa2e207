import { View } from 'react-native';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import { selectDayCompletion } from '../../../application/selectors';
import { PressableRow } from '../../../components/common/PressableRow';
import { ProgressRing } from '../../../components/common/ProgressRing';
import { Typography } from '../../../components/common/Typography';
import { getDayOfMonth, type DateKey } from '../../../domain/dates';
import { toCompletionPercent } from '../../../domain/history';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useDayDescription } from '../../../hooks/useDayDescription';
import { radii, spacing } from '../../../theme/metrics';
import { selectStyles } from '../../../theme/selectStyles';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { FIXED_SHAPE_FONT_SCALE } from '../../../theme/typography';

interface DayButtonProps {
  date: DateKey;
  isSelected: boolean;
  isDisabled: boolean;
}

export function DayButton({ date, isSelected, isDisabled }: DayButtonProps) {
  const styles = useStyles();
  const formatDate = useDateFormatter();
  const { showDate } = useActions();
  const completion = usePlannerState((state) => selectDayCompletion(state, date));

  return (
    <PressableRow
      label={useDayDescription(date, completion)}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => showDate(date)}
      style={selectStyles(styles, 'button', { disabled: isDisabled })}
    >
      <Typography
        variant="small"
        color="textSecondary"
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {formatDate(date, 'weekdayInitial')}
      </Typography>
      <ProgressRing percent={toCompletionPercent(completion)} size={34} strokeWidth={3}>
        <View style={selectStyles(styles, 'center', { selected: isSelected })} collapsable={false}>
          <Typography
            variant="small"
            color={isSelected ? 'onPrimary' : 'textPrimary'}
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          >
            {getDayOfMonth(date)}
          </Typography>
        </View>
      </ProgressRing>
    </PressableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disabled: { opacity: 0.4 },
  center: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.primary },
}));
