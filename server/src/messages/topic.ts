import { z } from 'zod';
import { idSchema } from '../common/schemas.js';
import { ROOM_TYPES } from '../rooms/room-post.entity.js';

export const threadSourceSchema = z
  .object({ sourceType: z.enum(['room', 'post', 'facility']), sourceId: idSchema })
  .meta({ id: 'ThreadSource' });

/** What a conversation is about. It is a copy, so that a later edit of the room post does not change the history. */
export const threadTopicSchema = z
  .object({
    ...threadSourceSchema.shape,
    facilityId: idSchema,
    facilityName: z.string(),
    room: z.object({ roomType: z.enum(ROOM_TYPES), monthlyRate: z.int() }).nullable(),
  })
  .meta({ id: 'ThreadTopic' });

export type ThreadSource = z.infer<typeof threadSourceSchema>;
export type ThreadTopic = z.infer<typeof threadTopicSchema>;
