import { beforeEach, describe, expect, it } from 'vitest';
import { rebuildSearchIndex } from '../../../src/assistant/retrieval/rebuild-search-index.js';
import { RetrievalService, type RetrievalRequest } from '../../../src/assistant/retrieval/retrieval.service.js';
import { LibraryItem } from '../../../src/library/library-item.entity.js';
import {
  createLegalSection,
  createLibraryItem,
  createQuestion,
  createTrainingModule,
} from '../../factories/content.js';
import { getManager, useTestServer } from '../../support/test-server.js';

useTestServer();

const NO_SOURCE = { passages: [], guidance: [] };

function findInCurrentIndex(question: string, overrides: Partial<RetrievalRequest> = {}) {
  const retrieval = new RetrievalService(getManager());
  return retrieval.findPassages({ question, previousQuestions: [], readableTiers: ['free'], ...overrides });
}

async function findPassages(question: string, overrides: Partial<RetrievalRequest> = {}) {
  await rebuildSearchIndex(getManager());
  return findInCurrentIndex(question, overrides);
}

async function findCitations(question: string, overrides: Partial<RetrievalRequest> = {}) {
  return (await findPassages(question, overrides)).passages.map(({ citation }) => citation);
}

function createGuide(overrides: Partial<LibraryItem> = {}) {
  const text = { title: 'Keep the veranda lantern glowing', summary: 'Check it at dusk.', body: 'Carry a spare wick.' };
  return createLibraryItem({ ...text, tier: 'free', citations: ['999.01(1)'], ...overrides });
}

beforeEach(async () => {
  await createLegalSection({
    citation: '999.01',
    title: 'Porch lights',
    lines: ['(1) A porch light must be on at night.', '(2) A dead bulb must be replaced by noon.'],
  });
  await createLegalSection({
    citation: '99A-1.002',
    title: 'Gardening',
    lines: [
      '(1) ADMINISTRATORS.',
      '(a) They must attend a pruning seminar each spring.',
      '(2) MANAGERS.',
      '(a) They must attend a pruning seminar each autumn.',
    ],
  });
  await createLegalSection({
    citation: '999.03',
    title: 'Cushions',
    lines: ['(1) A resident with a pressure sore must be offered a cushion.'],
  });
});

describe('legal text', () => {
  it('cites the paragraph that answers the question', async () => {
    expect(await findCitations('When must a dead bulb be replaced?')).toEqual(['999.01(2)']);
  });

  it('ranks a paragraph together with its headings', async () => {
    expect(await findCitations('When is the pruning seminar for managers?')).toEqual(['99A-1.002(2)(a)']);
  });

  it('cites one paragraph per section', async () => {
    const citations = await findCitations('Do managers or administrators need a pruning seminar?');

    expect(citations).toHaveLength(1);
  });

  it('leads from a topic to its section', async () => {
    await createLegalSection({ citation: '429.296', title: 'Fictional period', lines: ['(1) Nine moons.'] });

    expect(await findCitations('What is the time limit for a lawsuit?')).toEqual(['429.296']);
  });
});

describe('wording', () => {
  it.each([
    ['a trade term', 'What do we offer for a bedsore?'],
    ['Spanish', '¿Qué hay que ofrecer a un residente con una escara?'],
    ['Spanish without accents', 'que hay que ofrecer si tiene una ulcera'],
    ['a misspelled word of the law', 'Who gets a cushoin?'],
    ['a misspelled word of the glossary', 'What do we offer for a bedsoer?'],
  ])('understands %s', async (_description, question) => {
    expect(await findCitations(question)).toEqual(['999.03(1)']);
  });

  it.each([
    ['a paragraph', 'What does 999.01(2) say?', '999.01(2)'],
    ['a rule in lowercase', 'explain 99a-1.002', '99A-1.002'],
    ['the section of a paragraph that does not exist', '999.01(7)', '999.01'],
    ['the matching paragraph of a section', 'What does s. 999.01 say about a dead bulb?', '999.01(2)'],
  ])('cites %s typed in the question', async (_description, question, expectedCitation) => {
    expect(await findCitations(question)).toEqual([expectedCitation]);
  });
});

describe('follow-up questions', () => {
  const previousQuestions = ['When is the pruning seminar for administrators?'];

  it('combines a follow-up with the previous question', async () => {
    await createLegalSection({ citation: '999.04', title: 'Managers', lines: ['(1) Managers wear a badge.'] });

    const citations = await findCitations('And for managers?', { previousQuestions });

    expect(citations[0]).toBe('99A-1.002(2)(a)');
  });

  it('keeps the topic through a chain of follow-ups', async () => {
    const citations = await findCitations('How often?', {
      previousQuestions: ['When is the porch light on?', 'Is that required?'],
    });

    expect(citations).toEqual(['999.01(1)']);
  });

  it('drops the previous topic for a complete question', async () => {
    expect(await findCitations('When must a dead bulb be replaced?', { previousQuestions })).toEqual(['999.01(2)']);
  });

  it('drops the previous topic for a short question about another one', async () => {
    expect(await findCitations('What about bedsores?', { previousQuestions })).toEqual(['999.03(1)']);
  });

  it('finds no source for a follow-up about an unknown subject', async () => {
    expect(await findPassages('What about volcanoes?', { previousQuestions })).toEqual(NO_SOURCE);
  });

  it('finds no source for a follow-up to a question about another state', async () => {
    const result = await findPassages('And for managers?', {
      previousQuestions: ['Is there a pruning seminar in Ohio?'],
    });

    expect(result).toEqual(NO_SOURCE);
  });
});

describe('content', () => {
  const question = 'Must the veranda lantern be glowing?';

  it('returns readable guidance with the law that it cites', async () => {
    const { id, title, summary, body, citations } = await createGuide();

    expect(await findPassages(question)).toEqual({
      passages: [{ citation: '999.01(1)', score: expect.any(Number) }],
      guidance: [{ libraryItemId: id, title, summary, body, citations }],
    });
  });

  it('neither returns nor matches a locked item', async () => {
    await createGuide({ tier: 'premium' });

    expect(await findPassages(question, { readableTiers: ['free', 'member'] })).toEqual(NO_SOURCE);
  });

  it.each([
    ['locked', { tier: 'premium' as const }],
    ['retired', { retiredAt: new Date('2027-01-05') }],
  ])('omits an item that was %s after the index was built', async (_description, values) => {
    const { id } = await createGuide();
    await rebuildSearchIndex(getManager());
    await getManager().update(LibraryItem, { id }, values);

    expect(await findInCurrentIndex(question)).toEqual(NO_SOURCE);
  });

  it('leads from a study question to its law without returning the question', async () => {
    await createQuestion({ stem: 'Must the veranda lantern be glowing?', isFree: false });

    expect(await findPassages(question)).toMatchObject({ passages: [{ citation: '999.01(1)' }], guidance: [] });
  });

  it('leads from the Spanish text of a lesson to its law', async () => {
    const title = { en: 'Lights', es: 'Farol del zaguán' };
    await createTrainingModule({ lessons: [{ id: 'lights', title, body: { en: 'On.', es: 'Enciéndalo.' } }] });

    expect(await findCitations('¿Cuál es el farol del zaguán?')).toEqual(['999.01(1)']);
  });

  it('cites what guidance cites when that section is not loaded', async () => {
    await createGuide({ citations: ['999.77(1)'] });

    expect(await findCitations(question)).toEqual(['999.77(1)']);
  });

  it('omits a repealed section that guidance cites', async () => {
    await createLegalSection({ citation: '999.09', title: 'Veranda lantern', isRepealed: true });
    await createGuide({ citations: ['999.09(1)', '999.01(1)'] });

    expect(await findPassages(question)).toMatchObject({
      passages: [{ citation: '999.01(1)' }],
      guidance: [{ citations: ['999.01(1)'] }],
    });
  });
});

describe('no source', () => {
  it.each([
    ['another subject', 'Which comet is visible at night in Peru?'],
    ['another state', 'Must a porch light be on at night in Georgia?'],
    ['a dose', 'How many mg of Tylenol for a pressure sore?'],
    ['a treatment in Spanish', '¿Cómo se cura una escara?'],
    ['a greeting', 'Hello!'],
    ['an empty question', ''],
    ['punctuation alone', `'"\\%_ & | ! ()`],
  ])('is the result for %s', async (_description, question) => {
    expect(await findPassages(question)).toEqual(NO_SOURCE);
  });

  it('is the result for the typed citation of a repealed section', async () => {
    await createLegalSection({ citation: '999.09', isRepealed: true });

    expect(await findPassages('What does 999.09 say?')).toEqual(NO_SOURCE);
  });

  it('is not the result for a resident who comes from another state', async () => {
    expect(await findCitations('A resident with a bedsore is moving from Ohio. Do we offer a cushion?')).toEqual([
      '999.03(1)',
    ]);
  });
});
