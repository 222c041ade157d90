import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/generated/types.gen';
import { ChatList } from '@/components/chat/chat-list';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RefreshFailureBanner } from '@/components/ui/query-content';
import type { Chat } from '@/hooks/messages/use-chat';
import { buildChatRows } from '@/lib/chat-rows';

import { MessageMenu } from './message-menu';
import { MessageRow } from './message-row';
import { TopicCard } from './topic-card';
import { UnsentMessageRow } from './unsent-message-row';

export function MessageList({ chat }: { chat: Chat }) {
  const { thread, history, newMessages, messages, pendingTopic, outbox } = chat;
  const { t } = useTranslation();
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);

  function loadEarlierMessages() {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  }

  const header = history.hasNextPage ? (
    <Button
      variant="link"
      size="small"
      label={t('messages.showEarlier')}
      isBusy={history.isFetchingNextPage}
      onPress={loadEarlierMessages}
    />
  ) : (
    <Banner tone="neutral" icon="shield" message={t('messages.privacyNotice')} />
  );
  const footer = (
    <>
      <RefreshFailureBanner query={newMessages} />
      {pendingTopic && <TopicCard topic={pendingTopic} />}
      {outbox.unsentMessages.map((message) => (
        <UnsentMessageRow
          key={message.id}
          message={message}
          onRetry={() => outbox.retryMessage(message)}
          onDiscard={() => outbox.discardMessage(message.id)}
        />
      ))}
    </>
  );

  return (
    <>
      <ChatList
        items={buildChatRows(messages)}
        getKey={({ message }) => message.id}
        renderItem={(row) => (
          <MessageRow
            row={row}
            counterpartName={thread?.counterpart.displayName ?? ''}
            onPress={() => setSelectedMessage(row.message)}
          />
        )}
        header={header}
        footer={footer}
        onStartReached={loadEarlierMessages}
        scrollToEndKey={outbox.unsentMessages.at(-1)?.id}
      />
      <MessageMenu message={selectedMessage} onClose={() => setSelectedMessage(null)} />
    </>
  );
}
