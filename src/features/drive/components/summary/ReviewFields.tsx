import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../../shared/components/TextField';
import type { useDriveReviewForm } from '../../hooks/useDriveReviewForm';
import { RatingCard } from './RatingCard';

type Props = {
  control: ReturnType<typeof useDriveReviewForm>['control'];
  expectedRating: number | null;
};

export function ReviewFields({ control, expectedRating }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Controller
        control={control}
        name="calmRating"
        render={({ field }) => (
          <RatingCard
            value={field.value}
            expectedRating={expectedRating}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            multiline
            label={t('summary.note.label')}
            placeholder={t('summary.note.placeholder')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
