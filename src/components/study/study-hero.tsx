import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TopicProgress } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ProgressCard } from '@/components/ui/progress-card';
import { findWeakestTopic, getPercent, sumTopicCounts } from '@/lib/study-progress';

export function StudyHero({ topics }: { topics: TopicProgress[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { questionCount, seenCount, correctCount } = sumTopicCounts(topics);
  const percent = getPercent(correctCount, seenCount);
  const missedCount = seenCount - correctCount;
  const weakestTopic = findWeakestTopic(topics);
  const summary = [
    weakestTopic
      ? t('study.weakestTopic', { topic: t(`study.topics.${weakestTopic}`) })
      : t('study.seenSummary', { seenCount, questionCount }),
    missedCount > 0 ? t('study.missedToReview', { count: missedCount }) : t('study.nothingMissed'),
  ].join(' ');

  return (
    <ProgressCard
      fraction={percent === null ? null : percent / 100}
      title={t(percent === null ? 'study.startTitle' : 'study.continueTitle')}
      message={percent === null ? t('study.startMessage') : summary}
    >
      <ButtonRow>
        <Button
          size="small"
          className="grow"
          label={t('study.startSession')}
          onPress={() => navigation.navigate('StudySetup', { scope: 'all' })}
        />
        {missedCount > 0 && (
          <Button
            size="small"
            variant="inverse"
            className="grow"
            label={t('study.reviewMissed')}
            onPress={() => navigation.navigate('StudySetup', { scope: 'missed' })}
          />
        )}
      </ButtonRow>
    </ProgressCard>
  );
}
