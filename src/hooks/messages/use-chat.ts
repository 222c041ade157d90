import { getApiFailure } from '@/api/api-failure';
import { mergeMessages } from '@/lib/chat-rows';

import { useMarkThreadRead } from './use-mark-thread-read';
import { useMessageHistory } from './use-message-history';
import { useNewMessages } from './use-new-messages';
import { useOutbox } from './use-outbox';
import { useThread } from './use-thread';

/** Everything that an open chat shows: its thread, its messages from oldest to newest, and those not yet sent. */
export function useChat(threadId: string) {
  const thread = useThread(threadId);
  const history = useMessageHistory(threadId);
  const newMessages = useNewMessages(threadId, history.data?.items);
  const loadedMessages = mergeMessages([...newMessages.data, ...(history.data?.items ?? [])]);
  const { sentMessages, ...outbox } = useOutbox(threadId, loadedMessages);
  // A sent message can be ahead of one that the next poll brings, so it does not move the read position.
  useMarkThreadRead(threadId, loadedMessages.at(-1)?.sequenceNumber);

  const messages = mergeMessages([...sentMessages, ...loadedMessages]);
  const pendingTopic = thread.data?.pendingTopic;
  const lastTopic = messages.filter(({ topic }) => topic).at(-1)?.topic;
  const isTopicSent = pendingTopic?.sourceId === lastTopic?.sourceId;
  const notFoundError = [thread.error, history.error, newMessages.error].find(
    (error) => getApiFailure(error).code === 'not_found',
  );

  return {
    thread: thread.data,
    history,
    newMessages,
    messages,
    pendingTopic: isTopicSent ? null : pendingTopic,
    outbox,
    /** Set once the thread has ended for this user, as it does after a block. */
    notFoundError,
  };
}

export type Chat = ReturnType<typeof useChat>;
