import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { textInputAppearance } from '../constants/textInputAppearance';
import {
  colors,
  maxFontScales,
  radii,
  spacing,
  touchTargets,
  typography,
} from '../constants/theme';
import { useFieldFocus } from '../hooks/useFieldFocus';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  error?: string;
};

export function TextField({ label, error, ...inputProps }: Props) {
  const { isFocused, fieldRef, focusHandlers } = useFieldFocus();
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <AppText
        variant="captionStrong"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.limited}
      >
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        {...textInputAppearance}
        maxFontSizeMultiplier={maxFontScales.limited}
        {...focusHandlers}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
        {...inputProps}
      />
      {!!error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: touchTargets.large,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  // Past `maxHeight` the text scrolls, so that the caret stays above the keyboard.
  multiline: { minHeight: 92, maxHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.caution },
});
