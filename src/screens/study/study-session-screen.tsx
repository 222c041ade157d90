import { GradedQuestion } from '@/components/study/graded-question';
import { NoQuestions } from '@/components/study/no-questions';
import { QuizResults } from '@/components/study/quiz-results';
import { ReportQuestionButton } from '@/components/study/report-question-button';
import { useQuiz } from '@/hooks/study/use-quiz';

export function StudySessionScreen() {
  const { quiz, chooseAnswer, showQuestion, finishQuiz } = useQuiz('session');
  const question = quiz?.questions[quiz.currentIndex];
  if (!quiz || !question) return <NoQuestions />;
  if (quiz.isFinished) return <QuizResults kind="session" quiz={quiz} />;
  return (
    <GradedQuestion
      quiz={quiz}
      question={question}
      action={<ReportQuestionButton questionId={question.id} />}
      onChoose={chooseAnswer}
      onShowQuestion={showQuestion}
      onFinish={finishQuiz}
    />
  );
}
