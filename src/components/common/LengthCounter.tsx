import { useTranslation } from 'react-i18next';

import { Typography } from './Typography';
import { getTextLength, type TextRule } from '../../domain/text';

export function LengthCounter({ text, rule }: { text: string; rule: TextRule }) {
  const { t } = useTranslation();
  const length = getTextLength(text);
  return (
    <Typography
      variant="caption"
      color={length > rule.maxLength ? 'danger' : 'textSecondary'}
      isNumeric
    >
      {t('common.lengthCounter', { length, maxLength: rule.maxLength })}
    </Typography>
  );
}
