import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ImportRefusedError, type ImportProblem } from '../import-summary.js';
import { listDirectory } from '../list-directory.js';
import type { LawScope } from './law-scope.js';
import { parseRuleChapterFile, parseStatuteFile, type LawFile, type ParsedSection } from './parse-law-file.js';

/** Maps each file name to its path. The mirror groups its files in one directory per title. */
async function indexFilePaths(directory: string): Promise<Map<string, string>> {
  const pathsByName = new Map<string, string>();
  for (const parentName of ['code', 'administrative-code']) {
    for (const titleName of await listDirectory(join(directory, parentName))) {
      const titleDirectory = join(directory, parentName, titleName);
      for (const name of await listDirectory(titleDirectory)) pathsByName.set(name, join(titleDirectory, name));
    }
  }
  return pathsByName;
}

/** `429.28` is in `sec-0429-28.md`. */
function buildStatuteFileName(citation: string): string {
  const [chapter = '', section = ''] = citation.split('.');
  return `sec-${chapter.padStart(4, '0')}-${section}.md`;
}

/** Parses the files that `scope` lists and opens no other. A listed file that is missing is a problem. */
export async function readLawDirectory(
  directory: string,
  scope: LawScope,
): Promise<{ sections: ParsedSection[]; problems: ImportProblem[] }> {
  const pathsByName = await indexFilePaths(directory);
  const sections: ParsedSection[] = [];
  const problems: ImportProblem[] = [];

  async function readLawFile(name: string): Promise<LawFile | null> {
    const path = pathsByName.get(name);
    if (path) return { path, text: await readFile(path, 'utf8') };
    problems.push({ location: name, message: 'is listed in law-scope.yaml but missing from the directory' });
    return null;
  }

  for (const citation of new Set(scope.statuteSections)) {
    const file = await readLawFile(buildStatuteFileName(citation));
    if (file) sections.push(parseStatuteFile(file, citation));
  }
  for (const chapter of new Set(scope.ruleChapters)) {
    const file = await readLawFile(`chapter-${chapter.toLowerCase()}.md`);
    if (file) sections.push(...parseRuleChapterFile(file, chapter));
  }
  if (sections.length === 0) {
    throw new ImportRefusedError(
      `${directory} has none of the files that law-scope.yaml lists. Pass the directory that contains code/ and administrative-code/.`,
    );
  }
  return { sections, problems };
}
