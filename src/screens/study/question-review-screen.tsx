import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NoQuestions } from '@/components/study/no-questions';
import { QuestionContent } from '@/components/study/question-content';
import { ReportQuestionButton } from '@/components/study/report-question-button';
import { Screen } from '@/components/ui/screen';
import { useQuiz } from '@/hooks/study/use-quiz';
import type { RouteProps } from '@/navigation/route-params';

export function QuestionReviewScreen({ route: { params } }: RouteProps<'QuestionReview'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quiz } = useQuiz(params.kind);
  const question = quiz?.questions.find(({ id }) => id === params.questionId);
  if (!quiz || !question) return <NoQuestions />;
  return (
    <Screen
      title={t('study.questionNumber', { number: quiz.questions.indexOf(question) + 1, total: quiz.questions.length })}
      action={<ReportQuestionButton questionId={question.id} onReported={() => navigation.goBack()} />}
    >
      <QuestionContent question={question} choiceIndex={quiz.choiceIndexes[question.id]} reveal="always" />
    </Screen>
  );
}
