import { join } from 'node:path';
import type { DraftTemplate } from '../../assistant/draft-template.entity.js';
import { SERVER_DIRECTORY } from '../../config/server-directory.js';
import type { ContentEntity } from '../../database/content-entity.js';
import type { LibraryItem } from '../../library/library-item.entity.js';
import type { Question } from '../../study/question.entity.js';
import type { Recording } from '../../study/recording.entity.js';
import type { TrainingModule } from '../../training/training-module.entity.js';
import { ImportRefusedError } from '../import-summary.js';
import { ContentReader, type Located } from './content-reader.js';
import {
  checklistFileSchema,
  lawWatchFileSchema,
  questionFileSchema,
  recordingFileSchema,
  surveyGuideFileSchema,
  templateFileSchema,
  trainingFileSchema,
} from './content.schemas.js';

export const SHIPPED_CONTENT_DIRECTORY = join(SERVER_DIRECTORY, 'content');

export type ContentValues<Entity extends ContentEntity> = Omit<Entity, 'isImported' | 'retiredAt' | 'isHidden'>;
type LocatedLibraryItem = Located<ContentValues<LibraryItem>>;

export interface Content {
  libraryItems: ContentValues<LibraryItem>[];
  questions: ContentValues<Question>[];
  recordings: ContentValues<Recording>[];
  trainingModules: ContentValues<TrainingModule>[];
  draftTemplates: ContentValues<DraftTemplate>[];
}

/** Explicit nulls clear these columns when an item moves to another section. */
const EMPTY_SECTION_COLUMNS = {
  checklistGroup: null,
  appliesTo: null,
  recurrence: null,
  act: null,
  publishedOn: null,
  effectiveOn: null,
};

async function readChecklistItems(reader: ContentReader): Promise<LocatedLibraryItem[]> {
  const files = await reader.readYamlFiles('library/checklists', checklistFileSchema);
  reader.checkUniqueIds(files);
  return files.flatMap(({ path, data: { items, ...checklistGroup } }) =>
    items.map(({ recurrence = null, ...item }, position) => ({
      path,
      data: { ...EMPTY_SECTION_COLUMNS, ...item, section: 'checklist', position, checklistGroup, recurrence },
    })),
  );
}

async function readSurveyGuides(reader: ContentReader): Promise<LocatedLibraryItem[]> {
  const files = await reader.readYamlFiles('library/survey', surveyGuideFileSchema);
  return files.map(({ path, data }) => ({ path, data: { ...EMPTY_SECTION_COLUMNS, ...data, section: 'survey' } }));
}

async function readLawWatchEntries(reader: ContentReader): Promise<LocatedLibraryItem[]> {
  const files = await reader.readYamlFiles('library/law-watch', lawWatchFileSchema);
  return files
    .toSorted((first, second) => second.data.publishedOn.localeCompare(first.data.publishedOn))
    .map(({ path, data }, position) => ({
      path,
      data: { ...EMPTY_SECTION_COLUMNS, ...data, section: 'lawwatch', position },
    }));
}

async function readQuestions(reader: ContentReader): Promise<Located<ContentValues<Question>>[]> {
  const files = await reader.readYamlFiles('questions', questionFileSchema);
  return files.flatMap(({ path, data: { topic, questions } }) =>
    questions.map((question) => ({ path, data: { ...question, topic } })),
  );
}

async function readRecordings(reader: ContentReader): Promise<Located<ContentValues<Recording>>[]> {
  const recordings = [];
  for (const { path, data } of await reader.readYamlFiles('recordings', recordingFileSchema)) {
    const { audioFile, ...values } = data;
    recordings.push({ path, data: { ...values, audio: await reader.readAudioFile(`recordings/${audioFile}`) } });
  }
  return recordings;
}

/** Refuses the whole directory for one invalid file, since skipping that file would retire its items. */
export async function readContentDirectory(directory: string): Promise<Content> {
  const reader = new ContentReader(directory);
  const content = {
    libraryItems: reader.checkUniqueIds([
      ...(await readChecklistItems(reader)),
      ...(await readSurveyGuides(reader)),
      ...(await readLawWatchEntries(reader)),
    ]),
    questions: reader.checkUniqueIds(await readQuestions(reader)),
    recordings: reader.checkUniqueIds(await readRecordings(reader)),
    trainingModules: reader.checkUniqueIds(await reader.readYamlFiles('training', trainingFileSchema)),
    draftTemplates: reader.checkUniqueIds(await reader.readYamlFiles('templates', templateFileSchema)),
  };
  if (reader.errors.length > 0) {
    throw new ImportRefusedError(`${directory} has invalid content:\n${reader.errors.join('\n')}`);
  }
  if (Object.values(content).every((items) => items.length === 0)) {
    throw new ImportRefusedError(
      `${directory} has no content files. Expected library/, questions/, recordings/, templates/ or training/.`,
    );
  }
  return content;
}
