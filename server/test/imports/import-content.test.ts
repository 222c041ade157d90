import { describe, expect, it } from 'vitest';
import { stringify } from 'yaml';
import { importContent } from '../../src/imports/content/import-content.js';
import { LibraryItem } from '../../src/library/library-item.entity.js';
import { Question } from '../../src/study/question.entity.js';
import { Recording } from '../../src/study/recording.entity.js';
import { createLegalSection, createQuestion } from '../factories/content.js';
import { runCli } from '../support/run-cli.js';
import { createTemporaryDirectory } from '../support/temporary-directory.js';
import { clock, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

type Files = Record<string, string | Buffer>;

const SOURCE = { citations: ['999.01(1)'], reviewedOn: '2027-01-04' };
const LIBRARY_VALUES = { ...SOURCE, id: 'light', title: 'Light', summary: 'It works.', body: 'Test it.', tier: 'free' };

function buildQuestionFiles(...overridesList: object[]): Files {
  const values = { ...SOURCE, stem: 'When?', choices: ['A', 'B', 'C', 'D'], answerIndex: 1, explanation: 'Because.' };
  const questions = overridesList.map((overrides) => ({ ...values, id: 'first', ...overrides }));
  return { 'questions/medication.yaml': stringify({ topic: 'medication', questions }) };
}

function buildChecklistFiles(overrides: object = {}): Files {
  const items = [{ ...LIBRARY_VALUES, appliesTo: 'Every facility', ...overrides }];
  return { 'library/checklists/porch.yaml': stringify({ id: 'porch', title: 'Porch', position: 3, items }) };
}

function buildRecordingFiles(audio?: string): Files {
  const values = { topic: 'medication', title: 'Porch', durationSeconds: 5, isComputerVoice: true, transcript: 'Hi.' };
  return {
    'recordings/porch.yaml': stringify({ ...SOURCE, ...values, id: 'porch', audioFile: 'porch.m4a' }),
    ...(audio && { 'recordings/porch.m4a': audio }),
  };
}

async function importFiles(files: Files) {
  const directory = await createTemporaryDirectory(files);
  return getManager().transaction((manager) => importContent(manager, { directory, now: clock.getNow() }));
}

describe('importContent', () => {
  it('stores a checklist item with its group', async () => {
    await importFiles(buildChecklistFiles({ recurrence: { count: 6, unit: 'month' } }));

    expect(await getManager().find(LibraryItem)).toMatchObject([
      {
        ...LIBRARY_VALUES,
        section: 'checklist',
        checklistGroup: { id: 'porch', title: 'Porch', position: 3 },
        recurrence: { count: 6, unit: 'month' },
      },
    ]);
  });

  it('clears an optional field that leaves the file', async () => {
    await importFiles(buildChecklistFiles({ recurrence: { count: 6, unit: 'month' } }));

    const summary = await importFiles(buildChecklistFiles());

    expect(summary.updatedCount).toBe(1);
    expect(await getManager().find(LibraryItem)).toMatchObject([{ recurrence: null }]);
  });

  it('updates a recording whose audio alone changed', async () => {
    await importFiles(buildRecordingFiles('0000ftyp first'));

    await importFiles(buildRecordingFiles('0000ftyp second'));

    const recordings = await getManager().find(Recording, { select: { id: true, audio: true } });
    expect(recordings.map(({ audio }) => audio.toString())).toEqual(['0000ftyp second']);
  });

  it('retires an item that leaves the files, once', async () => {
    await importFiles(buildQuestionFiles({}, { id: 'second' }));

    const summaries = [await importFiles(buildQuestionFiles({})), await importFiles(buildQuestionFiles({}))];

    expect(summaries).toMatchObject([{ removedCount: 1 }, { removedCount: 0 }]);
    expect(await getManager().findOneBy(Question, { id: 'second' })).toMatchObject({ retiredAt: clock.getNow() });
  });

  it('restores a retired item that returns', async () => {
    await createQuestion({ id: 'first', isImported: true, retiredAt: clock.getNow() });

    await importFiles(buildQuestionFiles({}));

    expect(await getManager().find(Question)).toMatchObject([{ id: 'first', retiredAt: null }]);
  });

  it('neither overwrites nor retires a row that no import created', async () => {
    const questions = [await createQuestion({ id: 'first' }), await createQuestion({ id: 'second' })];

    const summary = await importFiles(buildQuestionFiles({}));

    expect(summary).toMatchObject({ rejectedCount: 1, removedCount: 0 });
    expect(await getManager().find(Question, { order: { id: 'ASC' } })).toEqual(questions);
  });

  it('lists citations of a missing paragraph, a missing section and a repealed section as unresolved', async () => {
    await createLegalSection();
    await createLegalSection({ citation: '999.03', isRepealed: true });
    const unresolvedCitations = ['999.01(2)', '999.02', '999.03'];

    const summary = await importFiles(buildQuestionFiles({ citations: ['999.01(1)', ...unresolvedCitations] }));

    expect(summary.unresolvedCitationCount).toBe(3);
    expect(summary.unresolvedCitations.map(({ citation }) => citation).toSorted()).toEqual(unresolvedCitations);
  });

  it.each<[string, Files, RegExp]>([
    ['a directory without content', { 'notes.txt': 'Text' }, /has no content files/],
    ['malformed YAML', { 'questions/medication.yaml': 'topic: [' }, /questions\/medication.yaml: /],
    ['an unresolved YAML alias', { 'questions/medication.yaml': 'topic: *bold*' }, /questions\/medication.yaml: /],
    ['an answerIndex out of range', buildQuestionFiles({ answerIndex: 4 }), /yaml: questions.0.answerIndex/],
    ['an unknown field', buildQuestionFiles({ isFre: true }), /isFre/],
    ['a malformed citation', buildQuestionFiles({ citations: ['s. 999.01'] }), /questions.0.citations.0/],
    ['a sample that is not free', buildQuestionFiles({ isSample: true }), /questions.0.isFree/],
    ['a NUL character', buildQuestionFiles({ stem: 'a\0b' }), /NUL/],
    ['a duplicate id', buildQuestionFiles({}, {}), /the id first is already used/],
    [
      'an id that two library sections share',
      { ...buildChecklistFiles(), 'library/survey/light.yaml': stringify({ ...LIBRARY_VALUES, position: 1 }) },
      /survey\/light.yaml: the id light is already used in library\/checklists\/porch.yaml/,
    ],
    ['a missing audio file', buildRecordingFiles(), /porch.m4a: is missing/],
    ['an audio file of another format', buildRecordingFiles('plain text'), /porch.m4a: is not an MP4/],
  ])('refuses %s', async (_name, files, expectedMessage) => {
    await expect(importFiles(files)).rejects.toThrow(expectedMessage);
  });
});

describe('import-content', () => {
  it('loads the shipped content by default, and changes nothing on a second run', async () => {
    const { createdCount } = JSON.parse((await runCli('import-content', '--json')).stdout) as { createdCount: number };

    const { stdout } = await runCli('import-content', '--json');

    expect(createdCount).toBeGreaterThan(0);
    expect(JSON.parse(stdout)).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: createdCount });
  });
});

describe('a question that a moderator hid', () => {
  async function importHiddenQuestion(): Promise<void> {
    await importFiles(buildQuestionFiles({}));
    await getManager().update(Question, { id: 'first' }, { isHidden: true });
  }

  it('stays hidden, and is reported, when the same file is imported', async () => {
    await importHiddenQuestion();

    const summary = await importFiles(buildQuestionFiles({}));

    expect(await getManager().find(Question)).toMatchObject([{ isHidden: true }]);
    expect(summary.problems).toContainEqual(expect.objectContaining({ location: 'Question first' }));
  });

  it.each([{ answerIndex: 2 }, { reviewedOn: '2027-01-05' }])('is restored by the change %o', async (change) => {
    await importHiddenQuestion();

    await importFiles(buildQuestionFiles(change));

    expect(await getManager().find(Question)).toMatchObject([{ isHidden: false }]);
  });
});
