import { z } from 'zod';
import { createPageSchema } from '../common/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { citationSchema } from '../sources/sources.schemas.js';
import { TURN_STATUSES } from './turn.entity.js';

export const askQuestionRequestSchema = z
  .object({
    id: idSchema,
    question: createTextSchema(1000),
    workspaceId: idSchema.optional().describe('Opens the member tier to an active owner or manager of this workspace.'),
  })
  .meta({ id: 'AskQuestionRequest' });

export const modelConsentRequestSchema = z.object({ isGranted: z.boolean() }).meta({ id: 'ModelConsentRequest' });

export const assistantSetupSchema = z
  .object({
    modelConsent: z.enum(['no_model', 'undecided', 'granted', 'declined']),
    maxTurnCount: z.int(),
    templates: z.array(z.object({ id: z.string(), title: z.string() })),
  })
  .meta({ id: 'AssistantSetup' });

const answerSchema = z
  .object({
    citations: z.array(citationSchema).describe('Empty when no source was found.'),
    guidance: z.array(z.object({ id: z.string(), title: z.string(), summary: z.string(), body: z.string() })),
    modelText: z.string().nullable().describe('Markdown, to be rendered without links.'),
    draft: z
      .object({ title: z.string(), guidance: z.string(), body: z.string(), isModelWritten: z.boolean() })
      .nullable(),
    hasLockedText: z.boolean().describe('True when text is withheld because the access that opened it has ended.'),
    hasModelFailed: z.boolean(),
  })
  .meta({ id: 'AssistantAnswer' });

const turnSchema = z
  .object({ id: idSchema, question: z.string(), status: z.enum(TURN_STATUSES), answer: answerSchema.nullable() })
  .meta({ id: 'ConversationTurn' });

export const conversationSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    turns: z.array(turnSchema),
    turnCount: z.int().describe('Failed turns do not count.'),
  })
  .meta({ id: 'Conversation' });

export const conversationPageSchema = createPageSchema(
  z.object({ id: idSchema, title: z.string(), lastAskedAt: timestampSchema }).meta({ id: 'ConversationSummary' }),
).meta({ id: 'ConversationPage' });

export type Answer = z.infer<typeof answerSchema>;
export type AskQuestionRequest = z.infer<typeof askQuestionRequestSchema>;
export type AssistantSetup = z.infer<typeof assistantSetupSchema>;
export type ConversationPage = z.infer<typeof conversationPageSchema>;
export type ConversationResponse = z.infer<typeof conversationSchema>;
export type ModelConsentRequest = z.infer<typeof modelConsentRequestSchema>;
