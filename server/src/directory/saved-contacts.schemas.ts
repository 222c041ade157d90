import { z } from 'zod';
import { createListSchema, idSchema } from '../common/schemas.js';
import { facilitySchema } from './directory.schemas.js';

export const savedContactSchema = z
  .object({ id: idSchema, note: z.string(), facility: facilitySchema })
  .meta({ id: 'SavedContact' });

export const savedContactListSchema = createListSchema(savedContactSchema).meta({ id: 'SavedContactList' });

export const saveContactRequestSchema = z
  .object({ note: z.string().trim().max(1000).optional().describe('Omit it to keep the stored note.') })
  .meta({ id: 'SaveContactRequest' });

export type SavedContactResponse = z.infer<typeof savedContactSchema>;
export type SavedContactList = z.infer<typeof savedContactListSchema>;
export type SaveContactRequest = z.infer<typeof saveContactRequestSchema>;
