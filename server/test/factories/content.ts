import { randomUUID } from 'node:crypto';
import { DraftTemplate } from '../../src/assistant/draft-template.entity.js';
import { LibraryItem } from '../../src/library/library-item.entity.js';
import { LegalParagraph } from '../../src/sources/legal-paragraph.entity.js';
import { LegalSection } from '../../src/sources/legal-section.entity.js';
import { splitParagraphs } from '../../src/sources/split-paragraphs.js';
import { Question } from '../../src/study/question.entity.js';
import { Recording } from '../../src/study/recording.entity.js';
import { TrainingModule } from '../../src/training/training-module.entity.js';
import { getManager } from '../support/test-server.js';

/** The default citation names the first paragraph of the default legal section. */
function buildContentValues() {
  return { id: randomUUID(), citations: ['999.01(1)'], reviewedOn: '2027-01-04' };
}

export function createLibraryItem(overrides: Partial<LibraryItem> = {}): Promise<LibraryItem> {
  const isChecklistItem = (overrides.section ?? 'checklist') === 'checklist';
  const item = getManager().create(LibraryItem, {
    ...buildContentValues(),
    section: 'checklist',
    position: 0,
    title: 'Test the porch light',
    summary: 'The porch light works.',
    body: 'Switch the **porch light** on.',
    tier: 'member',
    ...(isChecklistItem && {
      checklistGroup: { id: 'building', title: 'Building', position: 1 },
      appliesTo: 'Every facility',
    }),
    ...(overrides.section === 'lawwatch' && { act: 'Test Act', publishedOn: '2026-06-01', effectiveOn: '2026-07-01' }),
    ...overrides,
  });
  return getManager().save(item);
}

export function createQuestion(overrides: Partial<Question> = {}): Promise<Question> {
  const question = getManager().create(Question, {
    ...buildContentValues(),
    topic: 'law-and-rules',
    stem: 'When must the porch light be on?',
    choices: ['At night', 'At noon', 'On Sundays', 'Never'],
    answerIndex: 0,
    explanation: 'The light is for the dark.',
    isFree: true,
    isSample: false,
    ...overrides,
  });
  return getManager().save(question);
}

export function createRecording(overrides: Partial<Recording> = {}): Promise<Recording> {
  const recording = getManager().create(Recording, {
    ...buildContentValues(),
    topic: 'law-and-rules',
    title: 'Porch lights',
    transcript: 'Keep the porch light on at night.',
    durationSeconds: 120,
    isComputerVoice: true,
    isFree: true,
    audio: Buffer.from('fictional audio bytes'),
    ...overrides,
  });
  return getManager().save(recording);
}

export function createTrainingModule(overrides: Partial<TrainingModule> = {}): Promise<TrainingModule> {
  const trainingModule = getManager().create(TrainingModule, {
    ...buildContentValues(),
    position: 1,
    status: 'published',
    title: { en: 'Porch safety', es: 'Seguridad en el porche' },
    summary: { en: 'Keep the porch safe.', es: 'Mantenga seguro el porche.' },
    lessons: [
      { id: 'lights', title: { en: 'Lights', es: 'Luces' }, body: { en: 'Switch them on.', es: 'Enciéndalas.' } },
      { id: 'steps', title: { en: 'Steps', es: 'Escalones' }, body: { en: 'Keep them dry.', es: 'Séquelos.' } },
    ],
    ...overrides,
  });
  return getManager().save(trainingModule);
}

export function createDraftTemplate(overrides: Partial<DraftTemplate> = {}): Promise<DraftTemplate> {
  const template = getManager().create(DraftTemplate, {
    ...buildContentValues(),
    title: 'Porch repair notice',
    keywords: ['porch repair'],
    guidance: 'Tell residents before the repair.',
    body: "Dear [Resident's name], the porch closes on [Date].",
    ...overrides,
  });
  return getManager().save(template);
}

/** `lines` is the section's text as printed, one paragraph per line. `changedOn` applies to every paragraph too. */
export async function createLegalSection({
  lines = ['(1) A facility must keep its porch light on at night.'],
  ...overrides
}: Partial<LegalSection> & { lines?: string[] } = {}): Promise<LegalSection> {
  const manager = getManager();
  const values = { citation: '999.01', title: 'Porch lights', notes: [], isRepealed: false, asOf: '2026-11-30' };
  const section = await manager.save(manager.create(LegalSection, { ...values, ...overrides }));
  const paragraphs = splitParagraphs(section.citation, section.isRepealed ? [] : lines);
  await manager.save(
    LegalParagraph,
    paragraphs.map((paragraph) => ({ ...paragraph, changedOn: section.changedOn })),
  );
  return section;
}
