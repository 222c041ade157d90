import { isStorableText } from '../../common/storable-text.js';
import { parseCitation } from '../../sources/citation.js';
import type { LegalSection } from '../../sources/legal-section.entity.js';
import { joinParagraphs } from '../../sources/paragraph-text.js';
import { splitParagraphs, type SplitParagraph } from '../../sources/split-paragraphs.js';
import { ImportRefusedError } from '../import-summary.js';

export interface ParsedSection extends Pick<LegalSection, 'citation' | 'title' | 'notes' | 'isRepealed'> {
  paragraphs: SplitParagraph[];
}

export interface LawFile {
  path: string;
  text: string;
}

const STATUTE_HEADING_PATTERN = /^# (?<citation>[\d.]+)\. (?<title>.+?)\.?$/;
const RULE_HEADING_PATTERN = /^(?<citation>\S+)\s+(?<title>.+?)\.?$/;
const HISTORY_PATTERN = /^(History\.—|(Rulemaking|Specific) Authority )/;
const INLINE_SUBSECTION_PATTERN = /\. \(2\)(\(a\))? [A-Z“]/;
const RULE_REPEAL_PATTERN = /Repealed[^,]*\d-\d+-\d+\.?$/;

function splitLines({ path, text }: LawFile): string[] {
  if (!isStorableText(text) || text.includes('\uFFFD')) throw new ImportRefusedError(`${path} is not UTF-8 text.`);
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** `lines` follow the heading. The history line closes the text, so a file without one is truncated. */
function parseSection(path: string, citation: string, title: string, lines: string[]): ParsedSection {
  const historyIndex = lines.findIndex((line) => HISTORY_PATTERN.test(line));
  if (historyIndex === -1) throw new ImportRefusedError(`${path}: ${citation} has no history line.`);
  const textLines = lines.slice(0, historyIndex);
  const notes = lines.slice(historyIndex);
  const paragraphs = splitParagraphs(citation, textLines);
  if (joinParagraphs(paragraphs) !== textLines.join('\n')) {
    throw new ImportRefusedError(`${path}: the paragraphs of ${citation} do not join back to its text.`);
  }
  // The mirror's snapshots of earlier editions have a whole section on one line, which yields no pinpoint citations.
  if (textLines.length === 1 && INLINE_SUBSECTION_PATTERN.test(textLines[0] ?? '')) {
    throw new ImportRefusedError(`${path}: ${citation} has its subsections on one line. Expected one per line.`);
  }
  const isRepealed = textLines.length === 0 || RULE_REPEAL_PATTERN.test(notes[0] ?? '');
  return { citation, title, notes, isRepealed, paragraphs: isRepealed ? [] : paragraphs };
}

export function parseStatuteFile(file: LawFile, expectedCitation: string): ParsedSection {
  const [heading = '', ...lines] = splitLines(file);
  const { citation, title } = STATUTE_HEADING_PATTERN.exec(heading)?.groups ?? {};
  if (citation !== expectedCitation || !title) {
    throw new ImportRefusedError(`${file.path} does not start with the heading "# ${expectedCitation}. <title>".`);
  }
  return parseSection(file.path, citation, title, lines);
}

export function parseRuleChapterFile(file: LawFile, chapter: string): ParsedSection[] {
  // The table of contents names each rule first, and the rule's own heading replaces that entry.
  const rulesByCitation = new Map<string, { title: string; lines: string[] }>();
  let currentLines: string[] = [];
  for (const line of splitLines(file)) {
    const { citation = '', title = '' } = RULE_HEADING_PATTERN.exec(line)?.groups ?? {};
    const isHeading = citation.startsWith(`${chapter}.`) && parseCitation(citation)?.sectionCitation === citation;
    if (!isHeading) {
      currentLines.push(line);
      continue;
    }
    if (rulesByCitation.get(citation)?.lines.length) {
      throw new ImportRefusedError(`${file.path} has the text of ${citation} twice.`);
    }
    currentLines = [];
    rulesByCitation.set(citation, { title, lines: currentLines });
  }
  if (rulesByCitation.size === 0) throw new ImportRefusedError(`${file.path} has no rule of chapter ${chapter}.`);
  return [...rulesByCitation].map(([citation, { title, lines }]) => parseSection(file.path, citation, title, lines));
}
