import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, touchTargets } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = { title?: string; onBack?: () => void; action?: ReactNode };

export function ScreenHeader({ title, onBack, action }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <View style={styles.title}>
        {!!title && (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  side: { minWidth: touchTargets.minimum, minHeight: touchTargets.minimum },
  title: { flex: 1 },
});
