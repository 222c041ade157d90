import type { EntityManager } from 'typeorm';
import { rebuildSearchIndex } from '../../src/assistant/retrieval/rebuild-search-index.js';
import { upsertInBatches } from '../../src/database/upsert-in-batches.js';
import { LibraryItem } from '../../src/library/library-item.entity.js';
import { LegalParagraph } from '../../src/sources/legal-paragraph.entity.js';
import { LegalSection } from '../../src/sources/legal-section.entity.js';
import { splitParagraphs } from '../../src/sources/split-paragraphs.js';

const HANDBOOK_DATE = '2026-11-02';

const SECTIONS = [
  {
    citation: 'SAMPLE-1',
    title: 'Welcoming an inspector',
    lines: [
      'This section describes how a home receives an inspector who arrives without notice.',
      '(1) The staff member who opens the door shall:',
      '(a) Ask for identification and write down the name and the time of arrival.',
      '(b) Call the person in charge within 10 minutes.',
      '(c) Offer a quiet place to work that has:',
      '1. A table and a chair.',
      '2. A door that closes, so that conversations stay private.',
      '(2) Meals, medication and activities continue on their usual schedule during the visit.',
    ],
  },
  {
    citation: 'SAMPLE-2',
    title: 'The front desk binder',
    lines: [
      '(1)(a) Each home shall keep one binder at the front desk, where every staff member can find it.',
      '(b) The binder holds:',
      '1. The staff schedule for the current week.',
      '2. The telephone numbers of the owner and the person in charge.',
      '3. A floor plan that shows every exit.',
      '(2) The person in charge shall review the binder every month and initial its cover.',
    ],
  },
  {
    citation: 'SAMPLE-3',
    title: 'The entrance',
    lines: [
      '(1) The path from the street to the front door shall be lit from dusk to dawn and kept clear.',
      '(2) The doorbell shall be loud enough to be heard in the kitchen.',
    ],
  },
];

const CHECKLIST_VALUES = {
  section: 'checklist',
  tier: 'member',
  checklistGroup: { id: 'sample-front-desk', title: 'Front desk (sample)', position: 0 },
  appliesTo: 'Every facility',
} as const;

const LIBRARY_ITEMS: Partial<LibraryItem>[] = [
  {
    id: 'sample-welcome-inspector',
    section: 'survey',
    tier: 'free',
    position: 0,
    title: 'Welcome an inspector (sample)',
    summary: 'What the person who opens the door does in the first ten minutes.',
    body: [
      'This guide quotes a fictional handbook, not Florida law.',
      '## At the door',
      '- Ask for **identification** and note the time.\n- Call the person in charge.\n- Offer a quiet room with a table.',
      '## During the visit',
      'Keep meals, medication and activities on schedule.',
    ].join('\n\n'),
    citations: ['SAMPLE-1(1)', 'SAMPLE-1(2)'],
  },
  {
    ...CHECKLIST_VALUES,
    id: 'sample-front-desk-binder',
    position: 0,
    title: 'Review the front desk binder',
    summary: 'Check the binder once a month and initial its cover.',
    body: "## Have on hand\n\n- This week's staff schedule\n- Current telephone numbers\n- A floor plan with every exit",
    recurrence: { count: 1, unit: 'month' },
    citations: ['SAMPLE-2(1)', 'SAMPLE-2(2)'],
  },
  {
    ...CHECKLIST_VALUES,
    id: 'sample-entrance',
    position: 1,
    title: 'Light and clear the entrance',
    summary: 'Visitors can reach the front door safely and be heard.',
    body: '## What to do\n\n- Walk the path **after dark** and replace dead bulbs.\n- Listen for the doorbell from the kitchen.',
    citations: ['SAMPLE-3'],
  },
];

/** Writes a fictional source and library items that quote it, so that quotes show while no law is loaded. */
export async function seedSampleHandbook(manager: EntityManager): Promise<void> {
  const sectionValues = {
    publication: 'Handbook (fictional sample)',
    notes: [],
    isRepealed: false,
    asOf: HANDBOOK_DATE,
  };
  const sections = SECTIONS.map(({ citation, title }) => ({ ...sectionValues, citation, title }));
  const paragraphs = SECTIONS.flatMap(({ citation, lines }) => splitParagraphs(citation, lines));
  const libraryItems = LIBRARY_ITEMS.map((item) => ({ ...item, reviewedOn: HANDBOOK_DATE }));
  await upsertInBatches(manager, LegalSection, sections);
  await upsertInBatches(manager, LegalParagraph, paragraphs);
  await upsertInBatches(manager, LibraryItem, libraryItems);
  await rebuildSearchIndex(manager);
}
