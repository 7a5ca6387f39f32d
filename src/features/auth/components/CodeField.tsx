import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useFieldFocus } from '../../../shared/hooks/useFieldFocus';

type Props = {
  value: string;
  isInvalid: boolean;
  /** Receives digits only, so that a pasted "123 456" works. */
  onChange: (code: string) => void;
};

export const CODE_LENGTH = 6;

/** One real input over the boxes, which keeps paste, autofill and screen readers working. */
export function CodeField({ value, isInvalid, onChange }: Props) {
  const { t } = useTranslation();
  const { fieldRef, focusHandlers } = useFieldFocus();
  return (
    <View ref={fieldRef} collapsable={false}>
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
            <AppText variant="title">{value[index]}</AppText>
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
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 64,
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
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { color: colors.transparent, opacity: 0.02 },
});
