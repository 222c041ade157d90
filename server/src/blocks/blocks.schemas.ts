import { z } from 'zod';
import { createPageSchema } from '../common/pagination.js';
import { idSchema, timestampSchema } from '../common/schemas.js';

export const blockedUserPageSchema = createPageSchema(
  z.object({ id: idSchema, displayName: z.string(), blockedAt: timestampSchema }).meta({ id: 'BlockedUser' }),
).meta({ id: 'BlockedUserPage' });

export type BlockedUserPage = z.infer<typeof blockedUserPageSchema>;
