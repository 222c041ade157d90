import { join } from 'node:path';
import { z } from 'zod';
import { SERVER_DIRECTORY } from '../../config/server-directory.js';
import { readYamlFile } from '../../common/yaml-file.js';
import { parseCitation } from '../../sources/citation.js';
import { splitWords } from './terms.js';

const VOCABULARY_DIRECTORY = join(SERVER_DIRECTORY, 'content/assistant');

/** Comma-separated phrases, each as its words. */
const phrasesSchema = z
  .string()
  .transform((text) => text.split(',').map(splitWords))
  .refine((phrases) => phrases.every((words) => words.length > 0), 'Expected a word between every two commas');
const wordSetSchema = z.string().transform((text) => new Set(splitWords(text)));

const glossarySchema = z
  .record(z.string(), z.string())
  .transform((entries) => Object.entries(entries).map(([phrases, expansions]) => ({ phrases, expansions })))
  .pipe(z.array(z.object({ phrases: phrasesSchema, expansions: phrasesSchema })));

const functionWordsSchema = z.strictObject({
  stopWords: z.strictObject({ en: wordSetSchema, es: wordSetSchema }),
  weakWords: wordSetSchema,
  tradeWords: wordSetSchema,
  ruleQuestionPhrases: phrasesSchema,
  followUpOpeners: phrasesSchema,
  followUpReferences: wordSetSchema,
});

const scopeRulesSchema = z.record(
  z.string(),
  z.strictObject({ allOf: z.array(phrasesSchema).min(1), noneOf: phrasesSchema.default([]) }),
);

const topicsSchema = z.record(
  z.string().refine((citation) => parseCitation(citation) !== null, 'Expected a citation'),
  z.string().transform((text) => text.split(';')),
);

export type GlossaryEntry = z.infer<typeof glossarySchema>[number];
export type FunctionWords = z.infer<typeof functionWordsSchema>;
export type ScopeRule = z.infer<typeof scopeRulesSchema>[string];

async function readVocabularyFile<Data>(name: string, schema: z.ZodType<Data>): Promise<Data> {
  const path = join(VOCABULARY_DIRECTORY, name);
  const result = await readYamlFile(path, schema);
  if (result.errors) throw new Error(`${path} is invalid:\n${result.errors.join('\n')}`);
  return result.data;
}

export function readFunctionWords(): Promise<FunctionWords> {
  return readVocabularyFile('function-words.yaml', functionWordsSchema);
}

export function readTopics(): Promise<Record<string, string[]>> {
  return readVocabularyFile('topics.yaml', topicsSchema);
}

export async function readVocabulary() {
  return {
    ...(await readFunctionWords()),
    glossaries: {
      en: await readVocabularyFile('glossary.en.yaml', glossarySchema),
      es: await readVocabularyFile('glossary.es.yaml', glossarySchema),
    },
    scopeRules: Object.values(await readVocabularyFile('out-of-scope.yaml', scopeRulesSchema)),
  };
}

export type Vocabulary = Awaited<ReturnType<typeof readVocabulary>>;
