import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { Screen } from '../../../shared/components/Screen';
import { useIsCompactWithKeyboard } from '../../../shared/hooks/useIsCompactWithKeyboard';
import type { ScreenProps } from '../../../shared/types/navigation';
import { LegalLinks } from '../../legal/components/LegalLinks';
import { AppleSignInButton } from '../components/AppleSignInButton';
import { EmailForm } from '../components/EmailForm';
import { WelcomeHero } from '../components/WelcomeHero';
import { useSession } from '../hooks/useSession';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const session = useSession();
  const isCompactWithKeyboard = useIsCompactWithKeyboard();
  const reason = session.status === 'signed_out' ? session.reason : null;
  return (
    <Screen backdropTone="accent">
      <WelcomeHero />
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
      {!isCompactWithKeyboard && <AppleSignInButton />}
      <LegalLinks preface={t('auth.agreement')} />
    </Screen>
  );
}
