import { z } from 'zod';
import { calendarDateSchema, createListSchema, idSchema } from '../common/schemas.js';

/** Also the order of items that have the same due date, or none. */
export const ATTENTION_KINDS = [
  'license_date_passed',
  'license_expiry',
  'license_renewal',
  'license_in_review',
  'checklist',
  'training',
  'law_watch',
  'room_post',
] as const;

const attentionItemSchema = z
  .object({
    kind: z.enum(ATTENTION_KINDS).meta({ id: 'AttentionKind' }),
    refId: z.string().describe('The id of the facility, library item, assignment or room post.'),
    workspaceId: idSchema.nullable().describe('Null for a Law Watch entry.'),
    title: z.object({ en: z.string(), es: z.string() }).optional().describe('Of the library item or training module.'),
    assigneeName: z.string().optional(),
    dueOn: calendarDateSchema.nullable(),
    sinceOn: calendarDateSchema.optional().describe('When the entry was published, or the room post last updated.'),
  })
  .meta({ id: 'AttentionItem' });

export const attentionListSchema = createListSchema(attentionItemSchema).meta({ id: 'AttentionList' });

export type AttentionItem = z.infer<typeof attentionItemSchema>;
export type AttentionList = z.infer<typeof attentionListSchema>;
