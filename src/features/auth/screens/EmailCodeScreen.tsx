import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { IconBadge } from '../../../shared/components/IconBadge';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { ScreenIntro } from '../../../shared/components/ScreenIntro';
import { spacing } from '../../../shared/constants/theme';
import { useIsCompactHeight } from '../../../shared/hooks/useIsCompactHeight';
import type { ScreenProps } from '../../../shared/types/navigation';
import { addLineBreakHints } from '../../../shared/utils/addLineBreakHints';
import { CODE_LENGTH, CodeField } from '../components/CodeField';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { useCodeVerification } from '../hooks/useCodeVerification';

export function EmailCodeScreen({
  navigation,
  route,
}: ScreenProps<'EmailCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const { code, errorMessage, isVerifying, changeCode } =
    useCodeVerification(email);
  const title = t('auth.code.title');
  const subtitle = t('auth.code.subtitle', { email: addLineBreakHints(email) });
  return (
    <Screen
      backdropTone="accent"
      header={
        <ScreenHeader
          title={isCompact ? title : undefined}
          onBack={navigation.goBack}
        />
      }
    >
      {isCompact ? (
        <AppText
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {subtitle}
        </AppText>
      ) : (
        <View style={styles.intro}>
          <IconBadge icon="email-outline" size={64} />
          <ScreenIntro align="center" title={title} subtitle={subtitle} />
        </View>
      )}
      <CodeField value={code} error={errorMessage} onChange={changeCode} />
      <View>
        {code.length === CODE_LENGTH && (
          <Button
            variant="text"
            label={t(isVerifying ? 'auth.signingIn' : 'common.retry')}
            isLoading={isVerifying}
            onPress={() => changeCode(code)}
          />
        )}
        <ResendCodeButton email={email} onCodeSent={() => changeCode('')} />
      </View>
      {errorMessage === null && <OfflineBanner message={t('auth.offline')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm },
});
