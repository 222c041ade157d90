import { useTranslation } from 'react-i18next';

import { ThreadCard } from '@/components/messages/thread-card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { useOpenTab } from '@/hooks/common/use-open-tab';
import { useThreads } from '@/hooks/messages/use-threads';

export function MessagesScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const threads = useThreads();
  return (
    <Screen title={t('messages.title')} offlineDetail={t('messages.offline')}>
      <QueryList
        query={threads}
        getKey={({ id }) => id}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        emptyState={
          <EmptyState
            illustration="messages"
            title={t('messages.emptyTitle')}
            message={t('messages.emptyMessage')}
            action={{
              label: t('messages.browseRooms'),
              onPress: () => openTab('Rooms'),
            }}
          />
        }
      />
    </Screen>
  );
}
