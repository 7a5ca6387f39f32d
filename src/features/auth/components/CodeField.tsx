import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { FieldError } from '../../../shared/components/FieldError';
import {
  colors,
  maxFontScales,
  radii,
  spacing,
} from '../../../shared/constants/theme';
import { useFieldFocus } from '../../../shared/hooks/useFieldFocus';

type Props = {
  value: string;
  error: string | null;
  /** Receives digits only, so that a pasted "123 456" works. */
  onChange: (code: string) => void;
};

export const CODE_LENGTH = 6;

function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const insertedDigits = digits.slice(previousCode.length);
  // A whole code that is pasted or autofilled replaces the digits already typed.
  const code = insertedDigits.length >= CODE_LENGTH ? insertedDigits : digits;
  return code.slice(0, CODE_LENGTH);
}

/** One real input over the boxes, which keeps paste, autofill and screen readers working. */
export function CodeField({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  const { fieldRef, focusHandlers } = useFieldFocus();
  // A refused code is cleared, so a complete one means a transient error.
  const isInvalid = error !== null && value.length < CODE_LENGTH;
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isInvalid && styles.invalid,
                index === value.length && styles.active,
              ]}
            >
              <AppText
                variant="title"
                maxFontSizeMultiplier={maxFontScales.limited}
              >
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('auth.code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          selectionColor={colors.transparent}
          value={value}
          {...focusHandlers}
          onChangeText={text => onChange(parseCode(text, value))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== null && <FieldError align="center" message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  active: {
    borderColor: colors.accent,
    backgroundColor: colors.surfaceSelected,
  },
  invalid: { borderColor: colors.caution },
  input: {
    color: colors.transparent,
    // The hidden digits take almost no width, so a tap puts the caret after them.
    fontSize: 1,
    // iOS sends no touches to a view whose opacity is under 0.01.
    opacity: 0.02,
  },
});
