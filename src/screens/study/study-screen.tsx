import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AccuracyChart } from '@/components/study/accuracy-chart';
import { RecordingRows } from '@/components/study/recording-rows';
import { ResumeCard } from '@/components/study/resume-card';
import { StudyHero } from '@/components/study/study-hero';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconSquare } from '@/components/ui/icon-square';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { QueryContent } from '@/components/ui/query-content';
import { Row } from '@/components/ui/row';
import { RootScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { CardsSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/hooks/account/use-profile';
import { useRecordings } from '@/hooks/study/use-recordings';
import { useStudyProgress } from '@/hooks/study/use-study-progress';
import { EXAM_QUESTION_COUNT } from '@/lib/quiz';
import { getPercent } from '@/lib/study-progress';

const RECORDING_PREVIEW_COUNT = 3;

export function StudyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { examPrepAccess } = useProfile();
  const progress = useStudyProgress();
  const recordings = useRecordings();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-[168px] rounded-hero" />
      <SkeletonBlock className="my-2 h-6 w-1/2" />
      <SkeletonBlock className="h-[380px] rounded-card" />
    </Skeleton>
  );

  return (
    <RootScreen
      title={t('study.title')}
      subtitle={t('study.subtitle')}
      action={
        <IconButton
          icon="alarm"
          label={t('reminders.study.title')}
          onPress={() => navigation.navigate('StudyReminder')}
        />
      }
    >
      <ScrollContent>
        <ResumeCard kind="exam" />
        <ResumeCard kind="session" />
        <QueryContent query={progress} skeleton={skeleton}>
          {({ topics }) => (
            <>
              <StudyHero topics={topics} />
              <AccuracyChart
                bars={topics.map(({ topic, correctCount, seenCount, questionCount }) => ({
                  topic,
                  percent: getPercent(correctCount, seenCount),
                  detail:
                    seenCount > 0
                      ? t('study.coverage', { seenCount, questionCount })
                      : t('study.questionCount', { count: questionCount }),
                }))}
                onTopicPress={(scope) => navigation.navigate('StudySetup', { scope })}
              />
              <RowGroup>
                <Row
                  title={t('study.exam.title')}
                  subtitle={t('study.exam.summary', { total: EXAM_QUESTION_COUNT })}
                  leading={<IconSquare icon="clock" tone="violet" />}
                  trailing={examPrepAccess ? undefined : <Badge label={t('common.locked')} />}
                  onPress={() => navigation.navigate('PracticeExam')}
                />
              </RowGroup>
              <Section
                title={t('study.recordings.listen')}
                detail={t('common.seeAll')}
                onDetailPress={() => navigation.navigate('Recordings')}
              >
                <QueryContent query={recordings} skeleton={<CardsSkeleton cardCount={2} lineCount={0} />}>
                  {({ items }) => <RecordingRows recordings={items.slice(0, RECORDING_PREVIEW_COUNT)} />}
                </QueryContent>
              </Section>
              <Text variant="caption" color="muted" className="text-center">
                {t('study.notice')}
              </Text>
              <LastSyncedText syncedAtMs={progress.dataUpdatedAt} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </RootScreen>
  );
}
