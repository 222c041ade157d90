import { join } from 'node:path';
import { z } from 'zod';
import { SERVER_DIRECTORY } from '../../config/server-directory.js';
import { parseCitation } from '../../sources/citation.js';
import { ImportRefusedError } from '../import-summary.js';
import { readYamlFile } from '../../common/yaml-file.js';

const LAW_SCOPE_PATH = join(SERVER_DIRECTORY, 'content/law-scope.yaml');

function isStatuteSection(citation: string): boolean {
  const parsedCitation = parseCitation(citation);
  return parsedCitation?.kind === 'statute' && parsedCitation.sectionCitation === citation;
}

function isRuleChapter(chapter: string): boolean {
  return parseCitation(`${chapter}.001`)?.kind === 'rule';
}

const lawScopeSchema = z.strictObject({
  ruleChapters: z.array(z.string().refine(isRuleChapter, 'Expected a chapter such as 59A-36')),
  statuteSections: z.array(z.string().refine(isStatuteSection, 'Expected a section such as 429.28')),
});

export type LawScope = z.infer<typeof lawScopeSchema>;

export async function readLawScope(): Promise<LawScope> {
  const result = await readYamlFile(LAW_SCOPE_PATH, lawScopeSchema);
  if (result.errors) throw new ImportRefusedError(`${LAW_SCOPE_PATH} is invalid:\n${result.errors.join('\n')}`);
  return result.data;
}
