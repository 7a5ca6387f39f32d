import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../shared/components/Banner';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { Screen } from '../../../shared/components/Screen';
import { ScreenIntro } from '../../../shared/components/ScreenIntro';
import { spacing } from '../../../shared/constants/theme';
import { useIsCompactHeight } from '../../../shared/hooks/useIsCompactHeight';
import { useIsCompactWithKeyboard } from '../../../shared/hooks/useIsCompactWithKeyboard';
import type { ScreenProps } from '../../../shared/types/navigation';
import { LegalLinks } from '../../legal/components/LegalLinks';
import { AppleSignInButton } from '../components/AppleSignInButton';
import { BrandMark } from '../components/BrandMark';
import { EmailForm } from '../components/EmailForm';
import { RoadIllustration } from '../components/RoadIllustration';
import { useSession } from '../hooks/useSession';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const session = useSession();
  const isCompact = useIsCompactHeight();
  const isFormOnly = useIsCompactWithKeyboard();
  const reason = session.status === 'signed_out' ? session.reason : null;
  return (
    <Screen backdropTone="accent">
      <View style={styles.hero}>
        <View style={[styles.brand, !isCompact && styles.spaciousBrand]}>
          <BrandMark size={isCompact ? 44 : 72} />
          {!isFormOnly && (
            <ScreenIntro
              align="center"
              title={t('auth.appName')}
              subtitle={t('auth.promise')}
            />
          )}
        </View>
        {!isFormOnly && <RoadIllustration />}
      </View>
      {reason !== null && reason !== 'requested' && (
        <Banner
          icon="information-outline"
          message={t(`auth.signedOut.${reason}`)}
        />
      )}
      <OfflineBanner message={t('auth.offline')} />
      <EmailForm
        onCodeSent={email => navigation.navigate('EmailCode', { email })}
      />
      {!isFormOnly && <AppleSignInButton />}
      <LegalLinks preface={t('auth.agreement')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center', gap: spacing.xs },
  spaciousBrand: { gap: 12, paddingTop: spacing.lg },
});
