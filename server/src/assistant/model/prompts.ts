import type { Citation } from '../../sources/sources.schemas.js';
import type { DraftTemplate } from '../draft-template.entity.js';
import type { Guidance } from '../retrieval/retrieval.service.js';
import { truncateText } from '../truncate-text.js';
import type { ChatMessage } from './chat-completions.client.js';

// These limits keep a prompt and its completion within a context of about 4,096 tokens.
const MAX_GUIDANCE_LENGTH = 1200;
const MAX_PREVIOUS_QUESTION_COUNT = 2;
const MAX_PREVIOUS_QUESTION_LENGTH = 300;

const ANSWER_INSTRUCTIONS = [
  'You answer questions about Florida assisted living rules for the people who run the facilities.',
  'Use only the numbered sources and the guidance. Answer in the language of the question, in under 150 plain words.',
  'End each sentence with the number of the source that supports it, such as [1]. Write no links.',
  'Give no medical advice. If the sources do not answer the question, reply only: NO SOURCE',
].join('\n');

const DRAFT_INSTRUCTIONS = [
  'Adapt the template to the request, for a Florida assisted living facility. Reply with the document only, as plain text.',
  'Fill a blank in square brackets only with a fact that the request states. Copy every other blank unchanged.',
  'Never fill a blank about a resident or a representative, and write no name or health detail of a resident.',
  'Keep every period and statement that the requirements name. Add no legal citation and no link.',
].join('\n');

export interface AnswerContext {
  question: string;
  previousQuestions: string[];
  sources: Citation[];
  guidance: Guidance[];
}

export function formatSources({ sources, guidance }: AnswerContext): string {
  return [
    'Sources:',
    ...sources.map(({ label, quote }, index) => `[${index + 1}] ${label}\n${quote ?? '(see the guidance)'}`),
    ...guidance.map(
      ({ title, summary, body }) => `Guidance: ${title}\n${summary}\n${truncateText(body, MAX_GUIDANCE_LENGTH)}`,
    ),
  ].join('\n\n');
}

export function buildAnswerPrompt(context: AnswerContext): ChatMessage[] {
  const previousQuestions = context.previousQuestions
    .slice(-MAX_PREVIOUS_QUESTION_COUNT)
    .map((question) => `Earlier question: ${truncateText(question, MAX_PREVIOUS_QUESTION_LENGTH)}`);
  const content = [formatSources(context), ...previousQuestions, `Question: ${context.question}`].join('\n\n');
  return [
    { role: 'system', content: ANSWER_INSTRUCTIONS },
    { role: 'user', content },
  ];
}

export function buildDraftPrompt({ guidance, body }: DraftTemplate, request: string): ChatMessage[] {
  return [
    { role: 'system', content: DRAFT_INSTRUCTIONS },
    { role: 'user', content: `Requirements: ${guidance}\n\nTemplate:\n${body}\n\nRequest: ${request}` },
  ];
}
