import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useEnqueueEdit } from '@/hooks/common/use-edit-queue';
import { getRemainingExamMs, listAnswers, removeQuestion, setChoice, type QuizKind } from '@/lib/quiz';
import { useAccount } from '@/providers/session-provider';
import { QUIZ_STORES } from '@/stores/study';

/**
 * The stored quiz of `kind`. A session queues each answer at once, and an exam queues all of them when it finishes.
 * The actions read the store rather than the rendered quiz, so a double tap queues nothing twice.
 */
export function useQuiz(kind: QuizKind) {
  const { t } = useTranslation();
  const store = useAccount().getStore(QUIZ_STORES[kind]);
  const enqueueEdit = useEnqueueEdit();
  const { quiz } = useStore(store);

  function showQuestion(currentIndex: number) {
    store.setState((state) => ({ quiz: state.quiz && { ...state.quiz, currentIndex } }));
  }

  function chooseAnswer(questionId: string, choiceIndex: number) {
    const current = store.getState().quiz;
    if (!current || current.isFinished) return;
    const isFinal =
      kind === 'exam' ? getRemainingExamMs(current, Date.now()) === 0 : questionId in current.choiceIndexes;
    if (isFinal) return;
    store.setState({ quiz: setChoice(current, questionId, choiceIndex) });
    if (kind === 'session')
      enqueueEdit('studyAttempts', { answers: [{ questionId, choiceIndex }] }, t('study.editLabel'));
  }

  function finishQuiz() {
    const current = store.getState().quiz;
    if (!current || current.isFinished) return;
    store.setState({ quiz: { ...current, isFinished: true } });
    const answers = listAnswers(current);
    if (kind === 'exam' && answers.length > 0) enqueueEdit('studyAttempts', { answers }, t('study.exam.title'));
  }

  return { quiz, chooseAnswer, finishQuiz, showQuestion };
}

/** Returns a function that removes a question from the stored session and the stored exam. */
export function useRemoveQuestion() {
  const { getStore } = useAccount();
  return (questionId: string) => {
    for (const definition of Object.values(QUIZ_STORES)) {
      getStore(definition).setState(({ quiz }) => ({ quiz: quiz && removeQuestion(quiz, questionId) }));
    }
  };
}
