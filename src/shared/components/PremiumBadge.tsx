import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tints } from '../constants/theme';
import { AppText } from './AppText';

export function PremiumBadge() {
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <AppText variant="label" color="premium" maxFontSizeMultiplier={1.2}>
        {t('common.premium')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: tints.premium,
  },
});
