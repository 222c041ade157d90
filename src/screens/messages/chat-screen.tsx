import { useTranslation } from 'react-i18next';

import { ChatSkeleton } from '@/components/chat/chat-skeleton';
import { ChatMenu } from '@/components/messages/chat-menu';
import { MessageComposer } from '@/components/messages/message-composer';
import { MessageList } from '@/components/messages/message-list';
import { QueryFallback } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useChat } from '@/hooks/messages/use-chat';
import type { RouteProps } from '@/navigation/route-params';

function ThreadChat({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const chat = useChat(threadId);
  const { thread, history, outbox, notFoundError } = chat;
  return (
    <Screen
      isResizedByKeyboard
      title={thread?.counterpart.displayName ?? t('messages.title')}
      subtitle={(thread?.pendingTopic ?? thread?.topic)?.facilityName}
      action={thread && <ChatMenu counterpart={thread.counterpart} />}
      offlineDetail={t('messages.offline')}
      footer={!notFoundError && <MessageComposer threadId={threadId} onSend={outbox.sendText} />}
    >
      {history.data && !notFoundError ? (
        <MessageList chat={chat} />
      ) : (
        <ScrollContent>
          <QueryFallback query={{ ...history, error: notFoundError ?? history.error }} skeleton={<ChatSkeleton />} />
        </ScrollContent>
      )}
    </Screen>
  );
}

/** A link can give the open screen another thread, and the key then resets its state. */
export function ChatScreen({ route: { params } }: RouteProps<'Chat'>) {
  return <ThreadChat key={params.threadId} threadId={params.threadId} />;
}
