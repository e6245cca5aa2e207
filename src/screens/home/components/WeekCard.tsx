import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlannerState } from '../../../application/PlannerContext';
import { selectCurrentStreak, selectDayCompletion } from '../../../application/selectors';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { Typography } from '../../../components/common/Typography';
import { DAYS_PER_WEEK, listDatesUntil, type DateKey } from '../../../domain/dates';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useDayDescription } from '../../../hooks/useDayDescription';
import { spacing } from '../../../theme/metrics';
import { selectStyles } from '../../../theme/selectStyles';
import { createThemedStyles } from '../../../theme/ThemeContext';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 48;

interface DayBarProps {
  date: DateKey;
  isToday: boolean;
  maxDoneCount: number;
}

function DayBar({ date, isToday, maxDoneCount }: DayBarProps) {
  const styles = useStyles();
  const formatDate = useDateFormatter();
  const completion = usePlannerState((state) => selectDayCompletion(state, date));
  const height = Math.max(MIN_BAR_HEIGHT, (completion.doneCount / maxDoneCount) * MAX_BAR_HEIGHT);
  return (
    <View accessible role="img" aria-label={useDayDescription(date, completion)} style={styles.day}>
      <View style={[selectStyles(styles, 'bar', { todayBar: isToday }), { height }]} />
      <Typography variant="small" color={isToday ? 'textPrimary' : 'textSecondary'} isCentered>
        {formatDate(date, 'weekdayInitial')}
      </Typography>
    </View>
  );
}

export function WeekCard({ today }: { today: DateKey }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = listDatesUntil(today, DAYS_PER_WEEK);
  const streak = usePlannerState(selectCurrentStreak);
  const maxDoneCount = usePlannerState((state) =>
    Math.max(1, ...dates.map((date) => selectDayCompletion(state, date).doneCount)),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SectionTitle>{t('history.lastSevenDays')}</SectionTitle>
        {streak > 0 && (
          <View style={styles.streak}>
            <Icon name="flame" size={16} />
            <Typography variant="caption">{t('history.streak', { count: streak })}</Typography>
          </View>
        )}
      </View>
      <View style={styles.days}>
        {dates.map((date) => (
          <DayBar key={date} date={date} isToday={date === today} maxDoneCount={maxDoneCount} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  streak: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  days: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  day: { flex: 1, gap: 6 },
  bar: { borderRadius: 7, backgroundColor: colors.activityLow },
  todayBar: { backgroundColor: colors.primary },
}));
