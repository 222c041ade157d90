import type { StudyAnswer, StudyQuestion } from '@/api/generated/types.gen';

export const EXAM_QUESTION_COUNT = 100;
const EXAM_DURATION_MS = 2 * 60 * 60 * 1000;

export type QuizKind = 'session' | 'exam';

/** A study session or a practice exam. It holds its questions, so it needs no connection once started. */
export interface Quiz {
  questions: StudyQuestion[];
  /** By question id. */
  choiceIndexes: Partial<Record<string, number>>;
  currentIndex: number;
  startedAtMs: number;
  isFinished: boolean;
}

export function createQuiz(questions: StudyQuestion[], startedAtMs: number): Quiz {
  return { questions, choiceIndexes: {}, currentIndex: 0, startedAtMs, isFinished: false };
}

export function setChoice(quiz: Quiz, questionId: string, choiceIndex: number): Quiz {
  return { ...quiz, choiceIndexes: { ...quiz.choiceIndexes, [questionId]: choiceIndex } };
}

export function listAnswers({ questions, choiceIndexes }: Quiz): StudyAnswer[] {
  return questions.flatMap(({ id }) => {
    const choiceIndex = choiceIndexes[id];
    return choiceIndex === undefined ? [] : [{ questionId: id, choiceIndex }];
  });
}

/** An unanswered question is not correct. */
export function isAnsweredCorrectly(quiz: Quiz, question: StudyQuestion): boolean {
  return quiz.choiceIndexes[question.id] === question.answerIndex;
}

export function countCorrectAnswers(quiz: Quiz, questions = quiz.questions): number {
  return questions.filter((question) => isAnsweredCorrectly(quiz, question)).length;
}

/** Keeps the current question, or moves to the next when it is the removed one. Null when no question remains. */
export function removeQuestion(quiz: Quiz, questionId: string): Quiz | null {
  const questions = quiz.questions.filter(({ id }) => id !== questionId);
  if (questions.length === 0) return null;
  const precedingCount = quiz.questions.slice(0, quiz.currentIndex).filter(({ id }) => id !== questionId).length;
  return { ...quiz, questions, currentIndex: Math.min(precedingCount, questions.length - 1) };
}

/** Reads the wall clock, so time also passes while the app is closed. */
export function getRemainingExamMs({ startedAtMs }: Quiz, nowMs: number): number {
  return Math.max(0, Math.min(EXAM_DURATION_MS, startedAtMs + EXAM_DURATION_MS - nowMs));
}
