import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import type { en } from '../i18n/en';

/** Returns a function that formats a date, an ISO date, month or timestamp in local time. */
export function useDateFormatter() {
  const { t } = useTranslation();
  return (date: Date | string, pattern: keyof typeof en.datePatterns): string =>
    format(typeof date === 'string' ? parseISO(date) : date, t(`datePatterns.${pattern}`));
}
