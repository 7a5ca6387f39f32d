import { z } from 'zod';
import {
  driveSchema,
  profileSchema,
  savedPlaceSchema,
} from '../account/resourceSchemas';

export const writeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('update_profile'),
    changes: profileSchema
      .omit({ id: true, created_at: true, email: true, is_premium: true })
      .partial(),
  }),
  z.object({ type: z.literal('create_place'), place: savedPlaceSchema }),
  z.object({
    type: z.literal('rename_place'),
    id: z.string(),
    label: z.string(),
  }),
  z.object({ type: z.literal('delete_place'), id: z.string() }),
  z.object({ type: z.literal('save_drive'), drive: driveSchema }),
  z.object({ type: z.literal('delete_drive'), id: z.string() }),
]);

/** One change to the account, in the form that is stored until the server has it. */
export type Write = z.infer<typeof writeSchema>;

/** Identifies the row that `write` changes. Writes to different rows are independent. */
export function getRowKey(write: Write): string {
  switch (write.type) {
    case 'update_profile':
      return 'profile';
    case 'create_place':
      return write.place.id;
    case 'save_drive':
      return write.drive.id;
    default:
      return write.id;
  }
}
