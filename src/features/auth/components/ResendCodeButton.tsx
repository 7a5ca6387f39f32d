import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../../platform/PlatformContext';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { showToast } from '../../../store/toastStore';
import { requestEmailCode } from '../api/signInRequests';
import { useCountdown } from '../hooks/useCountdown';

type Props = { email: string; onCodeSent: () => void };

const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({ email, onCodeSent }: Props) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const countdown = useCountdown(RESEND_DELAY_MS);
  const resend = useMutation({
    mutationFn: () => requestEmailCode(platform, email),
    onSuccess() {
      countdown.restart();
      showToast(t('auth.code.resent'));
      onCodeSent();
    },
    onError: error => showToast(getErrorMessage(error)),
  });

  if (countdown.remainingS > 0) {
    return (
      <AppText
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.countdown}
      >
        {t('auth.code.resendIn', { seconds: countdown.remainingS })}
      </AppText>
    );
  }
  return (
    <Button
      variant="text"
      label={t('auth.code.resend')}
      isLoading={resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: 11 } });
