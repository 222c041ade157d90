import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { useQuiz } from '@/hooks/study/use-quiz';
import { listAnswers, type QuizKind } from '@/lib/quiz';

/** Shows while the stored quiz of `kind` is unfinished. */
export function ResumeCard({ kind }: { kind: QuizKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quiz } = useQuiz(kind);
  if (!quiz || quiz.isFinished) return null;
  return (
    <RowGroup>
      <Row
        title={t(`study.resume.${kind}`)}
        subtitle={t('study.answeredCount', { answeredCount: listAnswers(quiz).length, total: quiz.questions.length })}
        leading={kind === 'exam' ? <IconSquare icon="clock" tone="warning" /> : <IconSquare icon="play" />}
        onPress={() => navigation.navigate(kind === 'exam' ? 'ExamSession' : 'StudySession')}
      />
    </RowGroup>
  );
}
