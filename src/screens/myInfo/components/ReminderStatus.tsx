import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { usePlannerState } from '../../../application/PlannerContext';
import { selectHasGoals, selectProfile } from '../../../application/selectors';
import { Typography } from '../../../components/common/Typography';
import { DAYS_PER_WEEK } from '../../../domain/dates';
import { useDateFormatter } from '../../../hooks/useDateFormatter';

export function ReminderStatus() {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const [{ uses24hourClock }] = useCalendars();
  const { remindersEnabled } = usePlannerState(selectProfile);
  const hasGoals = usePlannerState(selectHasGoals);
  const today = usePlannerState((state) => state.today);
  const nextDate = usePlannerState((state) => state.nextReminderDate, Object.is);

  function describeDay(date: Date): string {
    const dayCount = differenceInCalendarDays(date, parseISO(today));
    if (dayCount === 0) return t('reminder.today');
    if (dayCount === 1) return t('reminder.tomorrow');
    return formatDate(date, dayCount < DAYS_PER_WEEK ? 'weekday' : 'shortDay');
  }

  function describeStatus(): string {
    if (!remindersEnabled) return t('reminder.off');
    if (!hasGoals) return t('reminder.noGoals');
    if (!nextDate) return t('reminder.nonePending');
    const time = formatDate(nextDate, uses24hourClock ? 'time24' : 'time12');
    return t('reminder.next', { day: describeDay(nextDate), time });
  }

  return (
    <Typography variant="caption" color="textSecondary">
      {describeStatus()}
    </Typography>
  );
}
