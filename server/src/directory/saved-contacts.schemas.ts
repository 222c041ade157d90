import { z } from 'zod';
import { createPageSchema } from '../common/pagination.js';
import { idSchema } from '../common/schemas.js';
import { facilitySchema } from './directory.schemas.js';

export const savedContactSchema = z
  .object({ id: idSchema, note: z.string(), facility: facilitySchema })
  .meta({ id: 'SavedContact' });

export const savedContactPageSchema = createPageSchema(savedContactSchema).meta({ id: 'SavedContactPage' });

export const savedContactStateSchema = z
  .object({ contact: savedContactSchema.nullable() })
  .meta({ id: 'SavedContactState' });

export const saveContactRequestSchema = z
  .object({ note: z.string().trim().max(1000).optional().describe('Omit it to keep the stored note.') })
  .meta({ id: 'SaveContactRequest' });

export type SavedContactResponse = z.infer<typeof savedContactSchema>;
export type SavedContactPage = z.infer<typeof savedContactPageSchema>;
export type SavedContactState = z.infer<typeof savedContactStateSchema>;
export type SaveContactRequest = z.infer<typeof saveContactRequestSchema>;
