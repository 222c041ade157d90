import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();

/** The id of a content item, such as `generator-fuel`. */
export const contentIdSchema = z
  .string()
  .max(100)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const calendarDateSchema = z.iso.date().refine((date) => date >= '1900-01-01' && date <= '2200-01-01');

export const timestampSchema = z.iso.datetime();

export const LANGUAGES = ['en', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export type Language = z.infer<typeof languageSchema>;

/** Trimmed, non-empty text. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().min(1).max(maxLength);
}

/** A query parameter that may repeat. A single occurrence is parsed as a string, not an array. */
export function createQueryArraySchema<Item extends z.ZodType>(itemSchema: Item, maxLength: number) {
  return z.preprocess((value) => (typeof value === 'string' ? [value] : value), z.array(itemSchema).max(maxLength));
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}
