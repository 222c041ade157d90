import { z } from 'zod';
import { queuedEditSchema } from '../common/queued-edit.js';
import { contentIdSchema, createListSchema } from '../common/schemas.js';
import { citationSchema } from '../sources/sources.schemas.js';
import { TOPICS } from './question.entity.js';

export const EXAM_QUESTION_COUNT = 100;
const MAX_CHOICE_INDEX = 3;

const topicSchema = z.enum(TOPICS).meta({ id: 'Topic' });

const studyQuestionSchema = z
  .object({
    id: z.string(),
    topic: topicSchema,
    stem: z.string(),
    choices: z.array(z.string()),
    answerIndex: z.int().describe('Sent with the question, so that the phone can grade offline.'),
    explanation: z.string(),
    citations: z.array(citationSchema),
  })
  .meta({ id: 'StudyQuestion' });

export const studyQuestionListSchema = createListSchema(studyQuestionSchema).meta({ id: 'StudyQuestionList' });

export const sessionQuerySchema = z.object({
  scope: z.enum(['all', 'missed', ...TOPICS]),
  questionCount: z.enum(['10', '20', '40']),
});

const topicProgressSchema = z
  .object({
    topic: topicSchema,
    questionCount: z.int().describe('Open to the account. `seenCount` and `correctCount` count these only.'),
    lockedCount: z.int(),
    seenCount: z.int(),
    correctCount: z.int().describe('Questions whose latest attempt is correct.'),
  })
  .meta({ id: 'TopicProgress' });

export const studyProgressSchema = z.object({ topics: z.array(topicProgressSchema) }).meta({ id: 'StudyProgress' });

const studyAnswerSchema = z
  .object({ questionId: contentIdSchema, choiceIndex: z.int().min(0).max(MAX_CHOICE_INDEX) })
  .meta({ id: 'StudyAnswer' });

export const recordAttemptsRequestSchema = queuedEditSchema
  .extend({
    answers: z
      .array(studyAnswerSchema)
      .min(1)
      .max(EXAM_QUESTION_COUNT)
      .refine(
        (answers) => new Set(answers.map(({ questionId }) => questionId)).size === answers.length,
        'Expected each questionId once',
      ),
  })
  .meta({ id: 'RecordAttemptsRequest' });

const recordingFields = { id: z.string(), topic: topicSchema, title: z.string(), durationSeconds: z.int() };

export const recordingListSchema = createListSchema(
  z.object({ ...recordingFields, isLocked: z.boolean() }).meta({ id: 'RecordingSummary' }),
).meta({ id: 'RecordingList' });

export const recordingSchema = z
  .object({
    ...recordingFields,
    audioPath: z.string().describe('Relative to the API address. It needs the bearer token.'),
    isComputerVoice: z.boolean(),
    transcript: z.string(),
    citations: z.array(citationSchema),
  })
  .meta({ id: 'Recording' });

export type StudyQuestionList = z.infer<typeof studyQuestionListSchema>;
export type SessionQuery = z.infer<typeof sessionQuerySchema>;
export type TopicProgress = z.infer<typeof topicProgressSchema>;
export type StudyProgress = z.infer<typeof studyProgressSchema>;
export type RecordAttemptsRequest = z.infer<typeof recordAttemptsRequestSchema>;
export type RecordingList = z.infer<typeof recordingListSchema>;
export type RecordingResponse = z.infer<typeof recordingSchema>;
