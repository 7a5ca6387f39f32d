import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import {
  MAX_LABEL_LENGTH,
  placeLabelSchema,
  truncateText,
} from '../../../shared/api/textSchemas';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { TextField } from '../../../shared/components/TextField';
import { spacing } from '../../../shared/constants/theme';

type Props = {
  title: string;
  message?: string;
  initialLabel: string;
  onSubmit: (label: string) => unknown;
  onCancel: () => void;
};

const formSchema = z.object({ label: placeLabelSchema });

/** Shown while mounted. */
export function PlaceLabelDialog({
  title,
  message,
  initialLabel,
  onSubmit,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label: truncateText(initialLabel, MAX_LABEL_LENGTH) },
  });
  const submitForm = handleSubmit(({ label }) => onSubmit(label));
  return (
    <Dialog isVisible title={title} message={message} onDismiss={onCancel}>
      <Controller
        control={control}
        name="label"
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            selectTextOnFocus
            label={t('places.labelField')}
            placeholder={t('places.labelPlaceholder')}
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <View style={styles.actions}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
          style={styles.action}
        />
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={() => submitForm()}
          style={styles.action}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Side by side, so that both fit above the keyboard.
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  action: { flex: 1 },
});
