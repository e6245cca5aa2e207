import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { CONTROL_HEIGHT, radii, spacing } from '../../theme/metrics';
import { selectStyles } from '../../theme/selectStyles';
import { createThemedStyles, useColors, useThemeScheme } from '../../theme/ThemeContext';
import { textStyles } from '../../theme/typography';

// maxLength counts UTF-16 units, splits emoji and breaks Korean input; length is validated instead.
export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  hasError?: boolean;
  /** Keeps the keyboard open after the return key. */
  keepsFocus?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function InputBox(props: InputBoxProps) {
  const { label, hasError, keepsFocus, leading, trailing, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={selectStyles(styles, 'box', { focused: isFocused, invalid: hasError })}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- Equals submitBehavior="submit" and, unlike it, works in every renderer.
        blurOnSubmit={keepsFocus ? false : undefined}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          textStyles.input,
          selectStyles(styles, 'input', { multiline: props.multiline, inputAlone: !trailing }),
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  leading: { marginRight: spacing.sm },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingLeft: 0,
    paddingRight: 0,
    color: colors.textPrimary,
  },
  inputAlone: { paddingRight: spacing.md },
  multiline: {
    minHeight: 104,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
