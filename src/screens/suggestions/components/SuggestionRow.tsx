import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Checkbox } from '../../../components/common/Checkbox';
import { FieldError } from '../../../components/common/FieldError';
import { Icon } from '../../../components/common/Icon';
import { LengthCounter } from '../../../components/common/LengthCounter';
import { Typography } from '../../../components/common/Typography';
import type { ReviewedChoice, SuggestionChoice } from '../../../domain/suggestions';
import { TEXT_RULES } from '../../../domain/text';
import { useTextError } from '../../../hooks/useTextError';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/metrics';
import { selectStyles } from '../../../theme/selectStyles';
import { createThemedStyles, useColors, useThemeScheme } from '../../../theme/ThemeContext';
import { textStyles } from '../../../theme/typography';

interface SuggestionRowProps {
  position: number;
  choice: ReviewedChoice;
  onChange: (changes: Partial<SuggestionChoice>) => void;
}

function ChoiceError({ text }: { text: string }) {
  const { t } = useTranslation();
  const message = useTextError(text, TEXT_RULES.title, t('editor.titleEmpty'));
  return (
    <FieldError
      message={message}
      trailing={<LengthCounter text={text} rule={TEXT_RULES.title} />}
    />
  );
}

export function SuggestionRow({ position, choice, onChange }: SuggestionRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useThemeScheme();
  const { text, isChecked, isDuplicate, error } = choice;

  return (
    <View style={selectStyles(styles, 'row', { checked: isChecked, invalid: error !== null })}>
      <Checkbox
        label={text}
        isChecked={isChecked}
        disabled={isDuplicate}
        onPress={() => onChange({ isChecked: !isChecked })}
      />
      <View style={styles.content}>
        <TextInput
          aria-label={t('suggestions.field', { position })}
          value={text}
          // The field is multiline only so that it wraps; a title has no line breaks.
          onChangeText={(value) => onChange({ text: value.replaceAll('\n', ' ') })}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          style={[textStyles.body, styles.input]}
        />
        {isDuplicate && (
          <Typography variant="caption" color="textSecondary" style={styles.status}>
            {t('suggestions.duplicate')}
          </Typography>
        )}
        {error && (
          <View style={styles.error}>
            <ChoiceError text={text} />
          </View>
        )}
      </View>
      <Icon name="pencil" size={16} color="textSecondary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  content: { flex: 1 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 10,
    paddingBottom: 10,
    paddingHorizontal: 0,
    color: colors.textPrimary,
  },
  error: { marginTop: -spacing.sm },
  status: { marginTop: -spacing.sm, paddingBottom: spacing.sm },
}));
