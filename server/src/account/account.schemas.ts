import { z } from 'zod';
import { createListSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { profileSchema } from '../users/users.schemas.js';

const deletionBlockerSchema = z
  .object({ workspaceId: idSchema, facilityName: z.string() })
  .meta({ id: 'DeletionBlocker', description: 'A workspace that the user owns and that has other active members.' });

export const deletionPlanSchema = createListSchema(deletionBlockerSchema)
  .extend({ purgeDelayDays: z.int() })
  .meta({ id: 'DeletionPlan' });

export const accountExportSchema = z
  .object({
    exportedAt: timestampSchema,
    profile: profileSchema,
    records: z.record(z.string(), z.array(z.unknown())),
  })
  .meta({ id: 'AccountExport' });

export type DeletionPlan = z.infer<typeof deletionPlanSchema>;
export type AccountExport = z.infer<typeof accountExportSchema>;
