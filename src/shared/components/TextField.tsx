import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  colors,
  radii,
  spacing,
  touchTargets,
  typography,
} from '../constants/theme';
import { useFieldFocus } from '../hooks/useFieldFocus';
import { AppText } from './AppText';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  error?: string;
};

export function TextField({ label, error, ...inputProps }: Props) {
  const { isFocused, fieldRef, focusHandlers } = useFieldFocus();
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        {...focusHandlers}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
        {...inputProps}
      />
      {!!error && (
        <AppText role="alert" variant="caption" color="caution">
          {error}
        </AppText>
      )}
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
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.caution },
});
