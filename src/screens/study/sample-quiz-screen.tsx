import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudyQuestion } from '@/api/generated/types.gen';
import { GradedQuestion } from '@/components/study/graded-question';
import { NoQuestions } from '@/components/study/no-questions';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressCard } from '@/components/ui/progress-card';
import { QueryScreen } from '@/components/ui/query-screen';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useSampleQuestions } from '@/hooks/study/use-sample-questions';
import { countCorrectAnswers, createQuiz, setChoice, type Quiz } from '@/lib/quiz';

function SignInPrompt({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const correctCount = countCorrectAnswers(quiz);
  const total = quiz.questions.length;
  const footer = (
    <>
      <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignIn', { isNewAccount: true })} />
      <Button
        variant="surface"
        label={t('auth.signIn')}
        onPress={() => navigation.navigate('SignIn', { isNewAccount: false })}
      />
    </>
  );
  return (
    <Screen title={t('study.sample.title')} backIcon="close" footer={footer}>
      <ScrollContent isForm>
        <ProgressCard
          fraction={correctCount / total}
          title={t('study.results.score', { correctCount, total })}
          message={t('study.sample.notSaved')}
        />
        <EmptyState
          illustration="study"
          title={t('study.sample.promptTitle')}
          message={t('study.sample.promptMessage')}
        />
        <Text variant="caption" color="muted" className="text-center">
          {t('study.notice')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

/** A guest's answers stay in component state: nothing is stored or sent. */
function SampleQuiz({ questions }: { questions: StudyQuestion[] }) {
  const [quiz, setQuiz] = useState(() => createQuiz(questions, Date.now()));
  const question = quiz.questions[quiz.currentIndex];
  if (!question) return <NoQuestions />;
  if (quiz.isFinished) return <SignInPrompt quiz={quiz} />;
  return (
    <GradedQuestion
      quiz={quiz}
      question={question}
      onChoose={(questionId, choiceIndex) => setQuiz(setChoice(quiz, questionId, choiceIndex))}
      onShowQuestion={(currentIndex) => setQuiz({ ...quiz, currentIndex })}
      onFinish={() => setQuiz({ ...quiz, isFinished: true })}
    />
  );
}

export function SampleQuizScreen() {
  const { t } = useTranslation();
  const sampleQuestions = useSampleQuestions();
  return (
    <QueryScreen
      title={t('study.sample.title')}
      backIcon="close"
      query={sampleQuestions}
      skeleton={<CardsSkeleton lineCount={0} />}
    >
      {({ items }) => <SampleQuiz questions={items} />}
    </QueryScreen>
  );
}
