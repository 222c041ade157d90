import { z } from 'zod';
import { languageSchema } from '../common/schemas.js';

export const operatorSchema = z.object({ name: z.string(), supportEmail: z.string() }).meta({ id: 'Operator' });

export const pageLanguageSchema = z.object({ language: languageSchema.default('en') });

// The fields are checked further by WebDeletionService, which answers with a page instead of a problem.
export const deletionFormSchema = z
  .object({ email: z.string().max(1000), code: z.string().max(100).default('') })
  .meta({ id: 'DeletionForm' });

export type Operator = z.infer<typeof operatorSchema>;
export type PageLanguage = z.infer<typeof pageLanguageSchema>;
export type DeletionForm = z.infer<typeof deletionFormSchema>;
