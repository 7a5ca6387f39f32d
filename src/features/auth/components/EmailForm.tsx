import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import { usePlatform } from '../../../platform/PlatformContext';
import { hasErrorCode } from '../../../shared/api/ApiError';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { Button } from '../../../shared/components/Button';
import { TextField } from '../../../shared/components/TextField';
import { requestEmailCode } from '../api/signInRequests';

type Props = { onCodeSent: (email: string) => void };

const formSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(z.regexes.unicodeEmail, i18n.t('auth.invalidEmail')),
});

export function EmailForm({ onCodeSent }: Props) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    // Android tells a new screen nothing of a keyboard that is already open.
    Keyboard.dismiss();
    try {
      await requestEmailCode(platform, email);
      onCodeSent(email);
    } catch (error) {
      // The server checks addresses more strictly than the form does.
      const message = hasErrorCode(error, 'invalid_request')
        ? t('auth.invalidEmail')
        : getErrorMessage(error);
      setError('email', { message });
    }
  });

  return (
    <>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label={t('auth.emailLabel')}
            placeholder={t('auth.emailPlaceholder')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <Button
        label={t('common.continue')}
        isLoading={formState.isSubmitting}
        onPress={() => submitForm()}
      />
    </>
  );
}
