import { useCalendars } from 'expo-localization';
import { StyleSheet, View } from 'react-native';

import { CalendarDay } from './CalendarDay';
import { Typography } from '../../../components/common/Typography';
import type { DateKey, MonthKey } from '../../../domain/dates';
import { listCalendarWeeks } from '../../../domain/history';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';

/** expo-localization numbers the weekdays from 1 for Sunday. */
const MONDAY = 2;

interface MonthGridProps {
  month: MonthKey;
  selectedDate: DateKey;
  lastDate: DateKey;
  onSelect: (date: DateKey) => void;
}

export function MonthGrid({ month, selectedDate, lastDate, onSelect }: MonthGridProps) {
  const formatDate = useDateFormatter();
  const [calendar] = useCalendars();
  const weeks = listCalendarWeeks(month, (calendar.firstWeekday ?? MONDAY) - 1);
  const firstFullWeek = weeks[1] ?? [];

  return (
    <View style={styles.grid}>
      <View style={styles.week} aria-hidden>
        {firstFullWeek.map((date) => (
          <Typography
            key={date}
            variant="small"
            color="textSecondary"
            isCentered
            style={styles.weekday}
          >
            {date && formatDate(date, 'weekdayInitial')}
          </Typography>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={[styles.week, styles.cell]}>
            {week.map((date, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {date && (
                  <CalendarDay
                    date={date}
                    isSelected={date === selectedDate}
                    isDisabled={date > lastDate}
                    onPress={() => onSelect(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than the sheet's padding allows, so that a day is 44 points wide on the narrowest phone.
  grid: { alignSelf: 'center', width: '100%', minWidth: 7 * MIN_TOUCH_SIZE },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: spacing.xs },
  // One height for four to six weeks, so that the arrows stay under the finger.
  weeks: { height: 6 * MIN_TOUCH_SIZE },
  cell: { flex: 1 },
});
