import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../common/schemas.js';
import { citationSchema } from '../sources/sources.schemas.js';
import { ACCESS_TIERS, LIBRARY_SECTIONS, RECURRENCE_UNITS } from './library-item.entity.js';

export const libraryQuerySchema = z.object({
  workspaceId: idSchema.optional().describe('Unlocks the member tier when the caller owns or manages it.'),
});

const libraryItemSchema = z
  .object({
    id: z.string(),
    section: z.enum(LIBRARY_SECTIONS).meta({ id: 'LibrarySection' }),
    title: z.string(),
    summary: z.string(),
    tier: z.enum(ACCESS_TIERS),
    checklistGroup: z.object({ id: z.string(), title: z.string() }).nullable(),
    appliesTo: z.string().nullable(),
    recurrence: z.object({ count: z.int(), unit: z.enum(RECURRENCE_UNITS) }).nullable(),
    act: z.string().nullable(),
    publishedOn: calendarDateSchema.nullable(),
    effectiveOn: calendarDateSchema.nullable(),
    reviewedOn: calendarDateSchema,
    content: z
      .object({ body: z.string().describe('Markdown.'), citations: z.array(citationSchema) })
      .nullable()
      .describe('Null when the item is locked.'),
  })
  .meta({ id: 'LibraryItem' });

const versionSchema = z.string().describe('Changes with the items, the legal text and the readable tiers.');

export const libraryVersionSchema = z.object({ version: versionSchema }).meta({ id: 'LibraryVersion' });

export const librarySchema = z
  .object({ version: versionSchema, items: z.array(libraryItemSchema) })
  .meta({ id: 'Library' });

export type LibraryQuery = z.infer<typeof libraryQuerySchema>;
export type LibraryVersion = z.infer<typeof libraryVersionSchema>;
export type Library = z.infer<typeof librarySchema>;
