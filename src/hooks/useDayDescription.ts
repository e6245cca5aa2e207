import { useTranslation } from 'react-i18next';

import { useDateFormatter } from './useDateFormatter';
import type { DateKey } from '../domain/dates';
import type { Completion } from '../domain/history';

/** The accessibility label of a day in a chart, strip or calendar. */
export function useDayDescription(date: DateKey, completion: Completion): string {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const key = completion.totalCount > 0 ? 'history.day' : 'history.emptyDay';
  return t(key, { date: formatDate(date, 'day'), ...completion });
}
