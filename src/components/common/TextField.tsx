import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';
import { LengthCounter } from './LengthCounter';
import { Typography } from './Typography';
import type { TextRule } from '../../domain/text';
import { useTextError } from '../../hooks/useTextError';
import { spacing } from '../../theme/metrics';

interface TextFieldProps extends InputBoxProps {
  rule: TextRule;
  /** Shown while the value is blank. Pass it only after a submit attempt. */
  emptyError?: string;
}

export function TextField({ rule, emptyError, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const error = useTextError(inputProps.value, rule, emptyError);
  return (
    <View>
      <View style={styles.header}>
        <Typography variant="label" style={styles.label}>
          {inputProps.label}
          {!rule.isRequired && (
            <Typography variant="chip" color="textSecondary">
              {t('common.optionalSuffix')}
            </Typography>
          )}
        </Typography>
        <LengthCounter text={inputProps.value} rule={rule} />
      </View>
      <InputBox {...inputProps} hasError={error !== null} />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  label: { flex: 1 },
});
