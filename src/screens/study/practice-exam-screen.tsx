import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyIllustration } from '@/components/artwork/empty-illustration';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useProfile } from '@/hooks/account/use-profile';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useQuiz } from '@/hooks/study/use-quiz';
import { useStartQuiz } from '@/hooks/study/use-start-quiz';
import { countCorrectAnswers, EXAM_QUESTION_COUNT } from '@/lib/quiz';
import { PASS_PERCENT } from '@/lib/study-progress';

const EXAM_RULES = [
  { name: 'questions', icon: 'checklist', tone: 'success' },
  { name: 'duration', icon: 'clock', tone: 'warning' },
  { name: 'answers', icon: 'book', tone: 'info' },
  { name: 'passMark', icon: 'license', tone: 'violet' },
] as const;

function LockedExam() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('study.exam.title')}>
      <ScrollContent>
        <EmptyState
          illustration="locked"
          title={t('study.exam.lockedTitle')}
          message={t('study.accessHint')}
          action={{
            label: t('study.startSession'),
            onPress: () => navigation.navigate('StudySetup', { scope: 'all' }),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

export function PracticeExamScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { examPrepAccess } = useProfile();
  const { quiz } = useQuiz('exam');
  const { startQuiz, isStarting } = useStartQuiz();
  if (!examPrepAccess) return <LockedExam />;

  function openExam() {
    navigation.navigate('ExamSession');
  }

  const footer =
    quiz?.isFinished === false ? (
      <Button label={t('study.resume.exam')} onPress={openExam} />
    ) : (
      <Button
        label={t('study.exam.start')}
        isBusy={isStarting}
        isDisabled={!isOnline}
        onPress={() => startQuiz({ kind: 'exam' }, openExam)}
      />
    );

  return (
    <Screen title={t('study.exam.title')} offlineDetail={t('study.offlineStart')} footer={footer}>
      <ScrollContent>
        {quiz?.isFinished ? (
          <RowGroup>
            <Row
              title={t('study.exam.lastResult')}
              subtitle={t('study.results.score', {
                correctCount: countCorrectAnswers(quiz),
                total: quiz.questions.length,
              })}
              leading={<IconSquare icon="document" tone="neutral" />}
              onPress={openExam}
            />
          </RowGroup>
        ) : (
          <View className="items-center py-3">
            <EmptyIllustration name="study" size={140} />
          </View>
        )}
        <RowGroup>
          {EXAM_RULES.map(({ name, icon, tone }) => (
            <Row
              key={name}
              title={t(`study.exam.rules.${name}.title`, { total: EXAM_QUESTION_COUNT, percent: PASS_PERCENT })}
              subtitle={t(`study.exam.rules.${name}.detail`)}
              leading={<IconSquare icon={icon} tone={tone} />}
            />
          ))}
        </RowGroup>
        <Banner tone="neutral" message={t('study.exam.disclaimer')} />
      </ScrollContent>
    </Screen>
  );
}
