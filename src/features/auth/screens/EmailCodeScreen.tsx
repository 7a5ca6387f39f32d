import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../platform/PlatformContext';
import { ApiError } from '../../../shared/api/ApiError';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { IconBadge } from '../../../shared/components/IconBadge';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { ScreenIntro } from '../../../shared/components/ScreenIntro';
import { useIsCompactHeight } from '../../../shared/hooks/useIsCompactHeight';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useSessionManager } from '../api/SessionContext';
import { verifyEmailCode } from '../api/signInRequests';
import { CODE_LENGTH, CodeField } from '../components/CodeField';
import { ResendCodeButton } from '../components/ResendCodeButton';

export function EmailCodeScreen({
  navigation,
  route,
}: ScreenProps<'EmailCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const platform = usePlatform();
  const sessionManager = useSessionManager();
  const isCompact = useIsCompactHeight();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isVerifying, setIsVerifying] = useState(false);

  async function submitCode(submittedCode: string) {
    if (submittedCode.length < CODE_LENGTH) {
      setErrorMessage(t('auth.code.incomplete'));
      return;
    }
    setIsVerifying(true);
    try {
      await sessionManager.signIn(
        await verifyEmailCode(platform, { email, code: submittedCode }),
      );
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      if (error instanceof ApiError && !error.isTransient) {
        setCode('');
      }
    } finally {
      setIsVerifying(false);
    }
  }

  function changeCode(nextCode: string) {
    if (isVerifying) {
      return;
    }
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  return (
    <Screen
      backdropTone="accent"
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('auth.code.submit')}
          isLoading={isVerifying}
          onPress={() => submitCode(code)}
        />
      }
    >
      {!isCompact && (
        <View style={styles.badge}>
          <IconBadge icon="email-outline" size={76} />
        </View>
      )}
      <ScreenIntro
        align="center"
        title={t('auth.code.title')}
        subtitle={t('auth.code.subtitle', { email })}
      />
      <CodeField
        value={code}
        isInvalid={errorMessage !== null}
        onChange={changeCode}
      />
      {errorMessage !== null && (
        <AppText role="alert" variant="caption" color="caution" align="center">
          {errorMessage}
        </AppText>
      )}
      <OfflineBanner message={t('auth.offline')} />
      <ResendCodeButton email={email} onCodeSent={() => changeCode('')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
