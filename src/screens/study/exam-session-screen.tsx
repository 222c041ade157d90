import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExamOverviewSheet } from '@/components/study/exam-overview-sheet';
import { ExamTimer } from '@/components/study/exam-timer';
import { NoQuestions } from '@/components/study/no-questions';
import { QuestionContent } from '@/components/study/question-content';
import { QuizResults } from '@/components/study/quiz-results';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useQuiz } from '@/hooks/study/use-quiz';
import { listAnswers } from '@/lib/quiz';

export function ExamSessionScreen() {
  const { t } = useTranslation();
  const { quiz, chooseAnswer, showQuestion, finishQuiz } = useQuiz('exam');
  const overviewSheet = useDisclosure();
  const finishSheet = useDisclosure();
  const question = quiz?.questions[quiz.currentIndex];
  if (!quiz || !question) return <NoQuestions />;
  if (quiz.isFinished) return <QuizResults kind="exam" quiz={quiz} />;

  const { currentIndex } = quiz;
  const total = quiz.questions.length;
  const answeredCount = listAnswers(quiz).length;
  const answeredLabel = t('study.answeredCount', { answeredCount, total });
  const isLastQuestion = currentIndex === total - 1;
  const footer = (
    <ButtonRow>
      <Button
        variant="surface"
        className="grow"
        label={t('study.exam.previous')}
        isDisabled={currentIndex === 0}
        onPress={() => showQuestion(currentIndex - 1)}
      />
      <Button
        className="grow-[3]"
        label={t(isLastQuestion ? 'study.exam.finish' : 'study.nextQuestion')}
        onPress={isLastQuestion ? finishSheet.open : () => showQuestion(currentIndex + 1)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={t('study.questionNumber', { number: currentIndex + 1, total })}
      backIcon="close"
      offlineDetail={t('study.offlineInQuiz')}
      action={<IconButton icon="grid" label={t('study.exam.overview')} onPress={overviewSheet.open} />}
      footer={footer}
    >
      <View className="gap-2 px-5 pb-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption" color="muted" maxScale={1.3}>
            {answeredLabel}
          </Text>
          <ExamTimer quiz={quiz} onExpire={finishQuiz} />
        </View>
        <ProgressBar fraction={answeredCount / total} label={answeredLabel} />
      </View>
      <QuestionContent
        key={question.id}
        question={question}
        choiceIndex={quiz.choiceIndexes[question.id]}
        reveal="never"
        onChoose={(choiceIndex) => chooseAnswer(question.id, choiceIndex)}
      />
      <ExamOverviewSheet
        isOpen={overviewSheet.isOpen}
        onClose={overviewSheet.close}
        quiz={quiz}
        onShowQuestion={showQuestion}
        onFinish={finishSheet.open}
      />
      <ConfirmSheet
        isOpen={finishSheet.isOpen}
        onClose={finishSheet.close}
        title={t('study.exam.finishTitle')}
        message={
          answeredCount < total
            ? t('study.exam.finishUnanswered', { count: total - answeredCount })
            : t('study.exam.finishComplete')
        }
        confirmLabel={t('study.seeResults')}
        cancelLabel={t('study.exam.keepWorking')}
        isDestructive={false}
        onConfirm={finishQuiz}
      />
    </Screen>
  );
}
