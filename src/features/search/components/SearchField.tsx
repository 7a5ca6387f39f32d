import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { textInputAppearance } from '../../../shared/constants/textInputAppearance';
import {
  colors,
  maxFontScales,
  radii,
  spacing,
  typography,
} from '../../../shared/constants/theme';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBack: () => void;
};

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, value, onChangeText, onBack }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={onBack}
      />
      <View style={styles.pill}>
        {!isLargeText && <Icon name="magnify" color="accent" />}
        <TextInput
          ref={inputRef}
          autoFocus
          role="searchbox"
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          autoCorrect={false}
          enterKeyHint="search"
          {...textInputAppearance}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={maxFontScales.limited}
          style={styles.input}
        />
        {value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="textSecondary"
            label={t('search.clear')}
            onPress={clearText}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    color: colors.text,
    fontSize: typography.heading.fontSize,
  },
});
