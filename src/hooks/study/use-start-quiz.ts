import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { selectExamQuestions, selectSessionQuestions } from '@/api/generated/sdk.gen';
import type { SelectSessionQuestionsData } from '@/api/generated/types.gen';
import { createQuiz } from '@/lib/quiz';
import { useAccount } from '@/providers/session-provider';
import { QUIZ_STORES } from '@/stores/study';
import { showToast } from '@/stores/toast';

type QuizRequest = { kind: 'exam' } | { kind: 'session'; query: SelectSessionQuestionsData['query'] };

/** Downloads the questions and replaces the stored quiz of that kind. */
export function useStartQuiz() {
  const { t } = useTranslation();
  const { client, getStore } = useAccount();
  const mutation = useMutation({
    mutationFn: async (request: QuizRequest) => {
      const { data } = await (request.kind === 'exam'
        ? selectExamQuestions({ client, throwOnError: true })
        : selectSessionQuestions({ client, query: request.query, throwOnError: true }));
      return data.items;
    },
    meta: { skipsInvalidation: true },
  });

  function startQuiz(request: QuizRequest, onStarted: () => void) {
    mutation.mutate(request, {
      onSuccess: (questions) => {
        if (questions.length === 0) {
          showToast(t('study.noQuestions'), 'danger');
          return;
        }
        getStore(QUIZ_STORES[request.kind]).setState({ quiz: createQuiz(questions, Date.now()) });
        onStarted();
      },
    });
  }

  return { startQuiz, isStarting: mutation.isPending };
}
