import { useTranslation } from 'react-i18next';

import { useAnnouncement } from './useAnnouncement';
import { validateText, type TextRule } from '../domain/text';

/** Returns the error to show for `text`. A blank text is an error only if `emptyError` is set. */
export function useTextError(text: string, rule: TextRule, emptyError?: string): string | null {
  const { t } = useTranslation();
  const messages = {
    empty: emptyError ?? null,
    tooLong: t('common.tooLong', { maxLength: rule.maxLength }),
  };
  const error = validateText(text, rule);
  const message = error && messages[error];
  useAnnouncement(message);
  return message;
}
