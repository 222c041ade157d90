import { z } from 'zod';
import { calendarDateSchema, contentIdSchema, createTextSchema } from '../../common/schemas.js';
import { ACCESS_TIERS, RECURRENCE_UNITS } from '../../library/library-item.entity.js';
import { pinpointCitationSchema } from '../../sources/sources.schemas.js';
import { TOPICS } from '../../study/question.entity.js';
import { TRAINING_MODULE_STATUSES } from '../../training/training-module.entity.js';

const CHOICE_COUNT = 4;

function hasNoDuplicates(values: string[]): boolean {
  return new Set(values).size === values.length;
}

function createLocalizedSchema(textSchema: z.ZodString) {
  return z.strictObject({ en: textSchema, es: textSchema });
}

const titleSchema = createTextSchema(120);
const summarySchema = createTextSchema(300);
const bodySchema = createTextSchema(20_000);
const positionSchema = z.int().min(0).max(100_000);
const flagSchema = z.boolean().default(false);

const contentItemSchema = z.strictObject({
  id: contentIdSchema,
  citations: z.array(pinpointCitationSchema).min(1).max(40).refine(hasNoDuplicates, 'Expected distinct citations'),
  reviewedOn: calendarDateSchema,
});

const libraryItemSchema = contentItemSchema.extend({
  title: titleSchema,
  summary: summarySchema,
  body: bodySchema,
  tier: z.enum(ACCESS_TIERS),
});

const checklistItemSchema = libraryItemSchema.extend({
  title: createTextSchema(60),
  summary: createTextSchema(160),
  appliesTo: createTextSchema(120),
  recurrence: z.strictObject({ count: z.int().min(1).max(365), unit: z.enum(RECURRENCE_UNITS) }).optional(),
});

export const checklistFileSchema = z.strictObject({
  id: contentIdSchema,
  title: titleSchema,
  position: positionSchema,
  items: z.array(checklistItemSchema).min(1),
});

export const surveyGuideFileSchema = libraryItemSchema.extend({ position: positionSchema });

export const lawWatchFileSchema = libraryItemSchema.extend({
  act: titleSchema,
  publishedOn: calendarDateSchema,
  effectiveOn: calendarDateSchema,
});

const questionSchema = contentItemSchema
  .extend({
    stem: createTextSchema(1000),
    choices: z.array(createTextSchema(300)).length(CHOICE_COUNT).refine(hasNoDuplicates, 'Expected distinct choices'),
    answerIndex: z.int().min(0).lt(CHOICE_COUNT),
    explanation: createTextSchema(2000),
    isFree: flagSchema,
    isSample: flagSchema,
  })
  .refine(({ isFree, isSample }) => isFree || !isSample, { path: ['isFree'], error: 'Expected true for a sample' });

export const questionFileSchema = z.strictObject({ topic: z.enum(TOPICS), questions: z.array(questionSchema).min(1) });

const lessonSchema = z.strictObject({
  id: contentIdSchema,
  title: createLocalizedSchema(titleSchema),
  body: createLocalizedSchema(bodySchema),
});

export const trainingFileSchema = contentItemSchema.extend({
  position: positionSchema,
  status: z.enum(TRAINING_MODULE_STATUSES),
  title: createLocalizedSchema(titleSchema),
  summary: createLocalizedSchema(summarySchema),
  lessons: z
    .array(lessonSchema)
    .min(1)
    .max(30)
    .refine((lessons) => hasNoDuplicates(lessons.map(({ id }) => id)), 'Expected distinct lesson ids'),
});

export const recordingFileSchema = contentItemSchema.extend({
  topic: z.enum(TOPICS),
  title: titleSchema,
  audioFile: z.string().regex(/^[\w-]+\.m4a$/, 'Expected the name of an .m4a file in the same directory'),
  durationSeconds: z.int().min(1).max(3600),
  isComputerVoice: z.boolean(),
  isFree: flagSchema,
  transcript: bodySchema,
});

export const templateFileSchema = contentItemSchema.extend({
  title: titleSchema,
  keywords: z.array(createTextSchema(100)).min(1).max(50),
  guidance: createTextSchema(2000),
  body: bodySchema,
});
