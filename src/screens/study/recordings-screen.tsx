import { useTranslation } from 'react-i18next';

import { RecordingRows } from '@/components/study/recording-rows';
import { Banner } from '@/components/ui/banner';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useRecordings } from '@/hooks/study/use-recordings';

export function RecordingsScreen() {
  const { t } = useTranslation();
  const recordings = useRecordings();
  return (
    <Screen title={t('study.recordings.title')} offlineDetail={t('study.recordings.offline')}>
      <ScrollContent>
        <QueryContent query={recordings} skeleton={<CardsSkeleton cardCount={6} lineCount={0} />}>
          {({ items }) => (
            <>
              <RecordingRows recordings={items} />
              {items.some(({ isLocked }) => isLocked) && (
                <Banner
                  tone="neutral"
                  icon="lock"
                  message={`${t('study.recordings.locked')} ${t('study.accessHint')}`}
                />
              )}
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
