import { describe, expect, it } from 'vitest';
import { RetrievalService } from '../../src/assistant/retrieval/retrieval.service.js';
import { importLaw, type LawImportInput } from '../../src/imports/law/import-law.js';
import { LegalSection } from '../../src/sources/legal-section.entity.js';
import { SourcesService } from '../../src/sources/sources.service.js';
import { createLegalSection, createQuestion } from '../factories/content.js';
import { runCli } from '../support/run-cli.js';
import { createTemporaryDirectory } from '../support/temporary-directory.js';
import { getApp, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

const STATUTE_PATH = 'code/title-99-porches/sec-0999-01.md';
const STATUTE_TEXT = `# 999.01. Porch lights.
(1) A porch has:
(a) A light.
(b) A rail.
(2) A gate closes.
History.—s. 1, ch. 99-1.
Note.—Former s. 998.01.`;

const CHAPTER_PATH = 'administrative-code/title-99/chapter-99z-1.md';
const CHAPTER_TEXT = `# Chapter 99Z-1 — PORCHES

99Z-1.001  Steps.

99Z-1.002 Swings (Repealed)

99Z-1.001 Steps and Ramps.

(1) Steps stay dry.

Rulemaking Authority 999.01 FS. History–New 1-2-03.

99Z-1.002 Swings.

Rulemaking Authority 999.01 FS. History–New 1-2-03, Repealed 4-5-06.`;

async function importFiles(files: Record<string, string>, overrides: Partial<LawImportInput> = {}) {
  const directory = await createTemporaryDirectory(files);
  const scope = { statuteSections: ['999.01'], ruleChapters: ['99Z-1'] };
  const input = { directory, scope, asOf: '2026-11-30', today: '2027-02-01', ...overrides };
  return getManager().transaction((manager) => importLaw(manager, input));
}

function importStatute(statuteText = STATUTE_TEXT, overrides: Partial<LawImportInput> = {}) {
  return importFiles({ [STATUTE_PATH]: statuteText, [CHAPTER_PATH]: CHAPTER_TEXT }, overrides);
}

async function listChangedCitations(reviewedOn = '2027-01-04'): Promise<string[]> {
  const citations = ['999.01', '999.01(1)', '999.01(1)(a)', '999.01(1)(b)', '999.01(2)'];
  const results = await getApp().get(SourcesService).resolveCitations([{ citations, reviewedOn }]);
  return results.flat().flatMap(({ citation, isSourceChanged }) => (isSourceChanged ? [citation] : []));
}

describe('importLaw', () => {
  it("rebuilds the assistant's index from the new text", async () => {
    await importStatute();
    await importStatute(STATUTE_TEXT.replace('A gate closes', 'A trellis gate swings'));
    const retrieval = new RetrievalService(getManager());

    const result = await retrieval.findPassages({
      question: 'Must a trellis swing?',
      previousQuestions: [],
      readableTiers: [],
    });

    expect(result.passages).toMatchObject([{ citation: '999.01(2)' }]);
  });

  it('loads statutes and rules with their titles, notes and repeals', async () => {
    const summary = await importStatute();

    expect(summary).toMatchObject({ createdCount: 3, problems: [] });
    expect(await getManager().find(LegalSection, { order: { title: 'ASC' } })).toMatchObject([
      { title: 'Porch lights', asOf: '2026-11-30', notes: ['History.—s. 1, ch. 99-1.', 'Note.—Former s. 998.01.'] },
      { citation: '99Z-1.001', title: 'Steps and Ramps', isRepealed: false },
      { citation: '99Z-1.002', title: 'Swings', isRepealed: true },
    ]);
  });

  it('ignores files outside the scope', async () => {
    const summary = await importFiles({ [STATUTE_PATH]: STATUTE_TEXT, 'code/title-99-porches/sec-0999-02.md': '\0' });

    expect(summary.createdCount).toBe(1);
  });

  it('reports a listed file that is missing', async () => {
    const summary = await importFiles({ [STATUTE_PATH]: STATUTE_TEXT });

    expect(summary.problems).toMatchObject([{ location: 'chapter-99z-1.md' }]);
  });

  it('changes only the as-of date for the same text, whatever its line endings', async () => {
    await importStatute();

    const summary = await importStatute(`\uFEFF${STATUTE_TEXT.replaceAll('\n', '\r\n')}`, { asOf: '2027-01-15' });

    expect(summary).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 3, removedCount: 0 });
    expect(await getManager().countBy(LegalSection, { asOf: '2027-01-15' })).toBe(3);
  });

  it('leaves the sections of other publications alone', async () => {
    const section = await createLegalSection({ citation: 'POLICY-1', publication: 'Policies', asOf: '2027-01-20' });

    await importStatute();

    expect(await getManager().findOneBy(LegalSection, { citation: 'POLICY-1' })).toEqual(section);
  });

  it.each([
    ['an older text', STATUTE_TEXT, '2026-11-29', /older than the loaded text/],
    ['a date over a year ahead', STATUTE_TEXT, '2072-11-30', /over a year ahead/],
    ['a truncated file', STATUTE_TEXT.slice(0, 50), '2026-11-30', /999.01 has no history line/],
    ["another section's file", STATUTE_TEXT.replace('999.01', '999.02'), '2026-11-30', /does not start with/],
    ['subsections on one line', STATUTE_TEXT.replace(/(?<!lights\.)\n\(/g, ' ('), '2026-11-30', /on one line/],
    ['a binary file', `${STATUTE_TEXT}\0`, '2026-11-30', /not UTF-8/],
  ])('refuses %s', async (_name, statuteText, asOf, expectedMessage) => {
    await importStatute();

    await expect(importStatute(statuteText, { asOf })).rejects.toThrow(expectedMessage);
  });

  it('refuses a directory that lacks over 10% of the loaded sections', async () => {
    await importStatute();

    await expect(importFiles({ [CHAPTER_PATH]: CHAPTER_TEXT })).rejects.toThrow(/--allow-removals/);
  });

  it('marks a missing section as repealed with allowRemovals', async () => {
    await importStatute();

    const summary = await importFiles({ [CHAPTER_PATH]: CHAPTER_TEXT }, { allowRemovals: true });

    expect(summary.removedCount).toBe(1);
    expect(await getApp().get(SourcesService).getLegalSection('999.01')).toMatchObject({
      isRepealed: true,
      paragraphs: [],
    });
  });
});

describe('source changes', () => {
  it('marks nothing on a first load', async () => {
    await importStatute();

    expect(await listChangedCitations()).toEqual([]);
  });

  it.each([
    ['changed', 'A rail.', 'Two rails.', ['999.01', '999.01(1)', '999.01(1)(b)']],
    ['removed', '(b) A rail.\n', '', ['999.01', '999.01(1)', '999.01(1)(b)']],
    ['added', '(2)', '(c) A mat.\n(2)', ['999.01', '999.01(1)']],
  ])('marks the citations that cover a paragraph that is %s', async (_name, oldText, newText, expectedCitations) => {
    await importStatute();

    await importStatute(STATUTE_TEXT.replace(oldText, newText));

    expect(await listChangedCitations()).toEqual(expectedCitations);
  });

  it('marks nothing for a new history line or footnote marker', async () => {
    await importStatute();

    const summary = await importStatute(STATUTE_TEXT.replace('99-1', '99-2').replace('(2)', '1 (2)'));

    expect(summary.updatedCount).toBe(1);
    expect(await listChangedCitations()).toEqual([]);
  });

  it('keeps the date of an earlier change when another paragraph changes', async () => {
    const firstAmendment = STATUTE_TEXT.replace('A light.', 'A lamp.');
    await importStatute();
    await importStatute(firstAmendment);

    await importStatute(firstAmendment.replace('closes', 'locks'), { today: '2027-03-01' });

    expect(await listChangedCitations('2027-01-04')).toEqual(['999.01', '999.01(1)', '999.01(1)(a)', '999.01(2)']);
    expect(await listChangedCitations('2027-02-02')).toEqual(['999.01', '999.01(2)']);
  });

  it('reports the current content that cites a changed paragraph', async () => {
    await createQuestion({ id: 'affected', citations: ['999.01(1)', '999.01(2)'], isImported: true });
    await createQuestion({ id: 'unaffected', citations: ['999.01(1)(a)'], isImported: true });
    await createQuestion({ id: 'retired', citations: ['999.01(1)'], isImported: true, retiredAt: new Date(0) });
    await importStatute();

    const summary = await importStatute(STATUTE_TEXT.replace('A rail.', 'Two rails.'));

    expect(summary.affectedCitations).toEqual([{ kind: 'Question', id: 'affected', citation: '999.01(1)' }]);
  });
});

describe('import-law', () => {
  it('prints the summary of a dry run and writes nothing', async () => {
    const files = { 'code/title-30/sec-0429-28.md': STATUTE_TEXT.replace('999.01', '429.28') };
    const directory = await createTemporaryDirectory(files);

    const { stdout } = await runCli('import-law', directory, '--as-of', '2020-01-01', '--dry-run', '--json');

    expect(JSON.parse(stdout)).toMatchObject({ createdCount: 1 });
    expect(await getManager().count(LegalSection)).toBe(0);
  });

  it('exits with 1 and names the cause for a wrong directory', async () => {
    const directory = await createTemporaryDirectory({ 'notes.md': 'Text' });

    const { exitCode, stderr } = await runCli('import-law', directory, '--as-of', '2020-01-01');

    expect(exitCode).toBe(1);
    expect(stderr).toContain('Pass the directory that contains code/');
  });
});
