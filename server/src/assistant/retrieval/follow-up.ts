import type { Concept } from './concept.js';
import type { AnalyzedQuestion } from './question-analyzer.js';

/** The number of previous questions through which a chain of follow-ups reaches its topic. */
export const MAX_CONTEXT_QUESTION_COUNT = 3;
// A question with more concepts names its own topic, however it opens.
const MAX_FOLLOW_UP_WEIGHT = 2.5;
const CONTEXT_WEIGHT = 0.7;

export interface ResolvedQuestion extends Omit<AnalyzedQuestion, 'hasBackReference'> {
  /** The concepts that a follow-up inherits from the previous questions. */
  contextConcepts: Concept[];
}

export function isFollowUp({ concepts, hasBackReference }: AnalyzedQuestion): boolean {
  const totalWeight = concepts.reduce((sum, { weight }) => sum + weight, 0);
  const hasOnlyWeakWords = concepts.length > 0 && concepts.every(({ isWeak }) => isWeak);
  return hasOnlyWeakWords || (hasBackReference && totalWeight <= MAX_FOLLOW_UP_WEIGHT);
}

/** Adds the topic of `previousQuestions`, which are oldest first, to `question` if that is a follow-up. */
export function resolveQuestion(question: AnalyzedQuestion, previousQuestions: AnalyzedQuestion[]): ResolvedQuestion {
  const previousQuestion = previousQuestions.at(-1);
  if (!previousQuestion || !isFollowUp(question)) return { ...question, contextConcepts: [] };
  const context = resolveQuestion(previousQuestion, previousQuestions.slice(0, -1));
  const inheritedConcepts = context.concepts.map((concept) => ({
    ...concept,
    weight: concept.weight * CONTEXT_WEIGHT,
  }));
  return {
    concepts: question.concepts,
    contextConcepts: [...inheritedConcepts, ...context.contextConcepts],
    isOutOfScope: question.isOutOfScope || context.isOutOfScope,
    hasTradeWord: question.hasTradeWord || context.hasTradeWord,
    isRuleQuestion: question.isRuleQuestion || context.isRuleQuestion,
  };
}
