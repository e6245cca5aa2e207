import { useTranslation } from 'react-i18next';

import { TEXT_RULES } from '../../domain/text';
import { TextField } from '../common/TextField';

interface NameFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  onSubmitEditing: () => void;
  hasSubmitted: boolean;
}

export function NameField({ hasSubmitted, ...inputProps }: NameFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...inputProps}
      label={t('name.label')}
      rule={TEXT_RULES.name}
      emptyError={hasSubmitted ? t('name.empty') : undefined}
      autoFocus
      keepsFocus
      autoCapitalize="words"
      autoCorrect={false}
      textContentType="givenName"
      returnKeyType="done"
    />
  );
}
