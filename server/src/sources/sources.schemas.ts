import { z } from 'zod';
import { calendarDateSchema } from '../common/schemas.js';
import { parseCitation } from './citation.js';

export const pinpointCitationSchema = z
  .string()
  .max(60)
  .refine((citation) => parseCitation(citation) !== null, 'Expected a citation such as 429.28(1)(k) or 59A-36.010(3)');

export const citationSchema = z
  .object({
    citation: z.string(),
    label: z.string(),
    sectionTitle: z.string().nullable(),
    officialUrl: z.string().nullable(),
    quote: z.string().nullable().describe('Plain text, one paragraph per line. Null when the text is not loaded.'),
    isQuoteTruncated: z.boolean(),
    asOf: calendarDateSchema.nullable(),
    isSourceChanged: z.boolean(),
  })
  .meta({ id: 'Citation' });

export const legalSectionQuerySchema = z.object({ citation: pinpointCitationSchema });

const legalParagraphSchema = z
  .object({
    position: z.int(),
    citation: z.string(),
    depth: z.int(),
    label: z.string(),
    text: z.string().describe('Plain text. Table rows are lines of the form `left | right`.'),
    footnoteMarker: z.string().nullable(),
    isCited: z.boolean().describe('False throughout when the citation names the whole section.'),
  })
  .meta({ id: 'LegalParagraph' });

export const legalSectionSchema = z
  .object({
    citation: z.string(),
    label: z.string(),
    title: z.string(),
    asOf: calendarDateSchema,
    officialUrl: z.string().nullable(),
    isRepealed: z.boolean(),
    paragraphs: z.array(legalParagraphSchema),
    notes: z.array(z.string()),
  })
  .meta({ id: 'LegalSection' });

export type Citation = z.infer<typeof citationSchema>;
export type LegalSectionQuery = z.infer<typeof legalSectionQuerySchema>;
export type LegalSectionResponse = z.infer<typeof legalSectionSchema>;
