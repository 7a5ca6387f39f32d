import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { driveNoteSchema } from '../../../shared/api/textSchemas';
import type { Drive } from '../../../shared/api/types';
import { useSaveDrive } from '../../history/hooks/useSaveDrive';

const reviewSchema = z.object({
  calmRating: z.number().nullable(),
  note: driveNoteSchema,
});

/** The rating and note of a drive that is already saved without them. */
export function useDriveReviewForm(drive: Drive | undefined) {
  const saveDrive = useSaveDrive();
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({
    resolver: zodResolver(reviewSchema),
    mode: 'onChange',
    defaultValues: {
      calmRating: drive?.calm_rating ?? null,
      note: drive?.note ?? '',
    },
  });

  /** Calls `onSaved` only if the form is valid and its changes are on disk. */
  function saveReview(onSaved: () => void): Promise<void> {
    return handleSubmit(async ({ calmRating, note }) => {
      const isSaved =
        !drive ||
        !isDirty ||
        (await saveDrive({
          ...drive,
          calm_rating: calmRating,
          note: note || null,
        }));
      if (isSaved) {
        onSaved();
      }
    })();
  }

  return { control, isDirty, isSubmitting, saveReview };
}
