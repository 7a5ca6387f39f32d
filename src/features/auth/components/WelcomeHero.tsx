import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IllustrationSlot } from '../../../shared/components/IllustrationSlot';
import { ScreenIntro } from '../../../shared/components/ScreenIntro';
import { spacing } from '../../../shared/constants/theme';
import { useIsCompactHeight } from '../../../shared/hooks/useIsCompactHeight';
import { useIsCompactWithKeyboard } from '../../../shared/hooks/useIsCompactWithKeyboard';
import { BrandMark } from './BrandMark';
import { RoadIllustration } from './RoadIllustration';

const COMPACT_MARK_SIZE = 44;

/** Fills the height above the sign-in form with as much of the brand as fits. */
export function WelcomeHero() {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const isCompactWithKeyboard = useIsCompactWithKeyboard();

  if (isCompactWithKeyboard) {
    return (
      <IllustrationSlot minHeight={COMPACT_MARK_SIZE}>
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <BrandMark size={COMPACT_MARK_SIZE} />
        </View>
      </IllustrationSlot>
    );
  }
  return (
    <View style={styles.hero}>
      <View style={[styles.brand, !isCompact && styles.spaciousBrand]}>
        <BrandMark size={isCompact ? COMPACT_MARK_SIZE : 72} />
        <ScreenIntro
          align="center"
          title={t('auth.appName')}
          subtitle={t('auth.promise')}
        />
      </View>
      <RoadIllustration />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  hero: { flexGrow: 1 },
  brand: { alignItems: 'center', gap: spacing.xs },
  spaciousBrand: { gap: 12, paddingTop: spacing.lg },
});
