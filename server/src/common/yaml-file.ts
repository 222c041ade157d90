import { readFile } from 'node:fs/promises';
import { parse } from 'yaml';
import type { z } from 'zod';
import { findUnstorablePath } from './storable-text.js';

export type YamlResult<Data> = { data: Data; errors?: never } | { errors: string[] };

export async function readYamlFile<Data>(path: string, schema: z.ZodType<Data>): Promise<YamlResult<Data>> {
  let document: unknown;
  try {
    document = parse(await readFile(path, 'utf8'));
  } catch (error) {
    return { errors: [String(error).trimEnd()] };
  }
  const result = schema.safeParse(document);
  if (!result.success) {
    return { errors: result.error.issues.map((issue) => `${issue.path.join('.') || 'document'}: ${issue.message}`) };
  }
  if (findUnstorablePath(result.data)) return { errors: ['contains a NUL character or an unpaired surrogate'] };
  return { data: result.data };
}
