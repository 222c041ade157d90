import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudyQuestion } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import type { Quiz } from '@/lib/quiz';

import { QuestionContent } from './question-content';

interface GradedQuestionProps {
  quiz: Quiz;
  question: StudyQuestion;
  action?: ReactNode;
  onChoose: (questionId: string, choiceIndex: number) => void;
  onShowQuestion: (index: number) => void;
  onFinish: () => void;
}

/** The screen of a question that is graded as soon as it is answered, in a session or the sample quiz. */
export function GradedQuestion({ quiz, question, action, onChoose, onShowQuestion, onFinish }: GradedQuestionProps) {
  const { t } = useTranslation();
  const number = quiz.currentIndex + 1;
  const total = quiz.questions.length;
  const title = t('study.questionNumber', { number, total });
  const choiceIndex = quiz.choiceIndexes[question.id];
  return (
    <Screen
      title={title}
      backIcon="close"
      action={action}
      offlineDetail={t('study.offlineInQuiz')}
      footer={
        <Button
          label={t(number < total ? 'study.nextQuestion' : 'study.seeResults')}
          isDisabled={choiceIndex === undefined}
          onPress={number < total ? () => onShowQuestion(quiz.currentIndex + 1) : onFinish}
        />
      }
    >
      <QuestionContent
        key={question.id}
        header={<ProgressBar fraction={number / total} label={title} />}
        question={question}
        choiceIndex={choiceIndex}
        reveal="after_answer"
        onChoose={(index) => onChoose(question.id, index)}
      />
    </Screen>
  );
}
