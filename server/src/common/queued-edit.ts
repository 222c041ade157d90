import { z } from 'zod';
import { idSchema, timestampSchema } from './schemas.js';

/** The fields that every edit from the phone's offline queue carries. Both times are read from the phone's clock. */
export const queuedEditSchema = z.object({ editId: idSchema, editedAt: timestampSchema, sentAt: timestampSchema });
export type QueuedEdit = z.infer<typeof queuedEditSchema>;

/** Returns `editedAt` corrected by the phone's clock error (`serverTime - sentAt`) and capped at `serverTime`. */
export function correctEditTime({ editedAt, sentAt }: Pick<QueuedEdit, 'editedAt' | 'sentAt'>, serverTime: Date): Date {
  const ageMs = Math.max(0, Date.parse(sentAt) - Date.parse(editedAt));
  return new Date(Math.max(0, serverTime.getTime() - ageMs));
}
