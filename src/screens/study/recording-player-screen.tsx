import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CitationChips } from '@/components/sources/citation-chips';
import { PlayerCard } from '@/components/study/player-card';
import { Card } from '@/components/ui/card';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useRecording } from '@/hooks/study/use-recording';
import type { RouteProps } from '@/navigation/route-params';

export function RecordingPlayerScreen({ route }: RouteProps<'RecordingPlayer'>) {
  const { t } = useTranslation();
  const query = useRecording(route.params.recordingId);
  const [retryCount, setRetryCount] = useState(0);
  const navigation = useNavigation();
  // From iOS 26, a swipe anywhere goes back, which would take over a drag of the scrubber.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-[236px] rounded-hero" />
      <SkeletonBlock className="h-[300px] rounded-card" />
    </Skeleton>
  );
  return (
    <Screen
      title={t('study.recordings.listen')}
      subtitle={query.data && t(`study.topics.${query.data.topic}`)}
      offlineDetail={t('study.recordings.offline')}
    >
      <ScrollContent>
        <QueryContent query={query} skeleton={skeleton}>
          {(recording) => (
            <>
              <PlayerCard key={retryCount} recording={recording} onRetry={() => setRetryCount(retryCount + 1)} />
              <Section title={t('study.recordings.transcript')}>
                <Card className="gap-3">
                  {recording.transcript
                    .trim()
                    .split(/\n{2,}/)
                    .map((paragraph, index) => (
                      <Text key={index}>{paragraph}</Text>
                    ))}
                </Card>
              </Section>
              <Section title={t('sources.source', { count: recording.citations.length })}>
                <CitationChips citations={recording.citations} />
              </Section>
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
