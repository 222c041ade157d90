import { z } from 'zod';
import { idSchema } from '../common/schemas.js';

export const ownershipTransferSchema = z
  .object({ membershipId: idSchema.describe('The active membership of the new owner.') })
  .meta({ id: 'OwnershipTransfer' });

export type OwnershipTransfer = z.infer<typeof ownershipTransferSchema>;
