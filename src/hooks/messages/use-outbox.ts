import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { getThreadQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { sendMessage } from '@/api/generated/sdk.gen';
import type { Message } from '@/api/generated/types.gen';
import { useAccountStore } from '@/hooks/common/use-account-store';
import { useApiClient } from '@/providers/api-provider';
import { OUTBOX, type OutgoingMessage } from '@/stores/outbox';

const MUTATION_KEY = ['sendMessage'];

export interface UnsentMessage extends OutgoingMessage {
  isSending: boolean;
}

function removeMessages({ messages }: typeof OUTBOX.initialState, ids: string[]) {
  return { messages: messages.filter(({ id }) => !ids.includes(id)) };
}

/** Sends messages in order, and keeps each on the phone until the server confirms it or `loadedMessages` has it. */
export function useOutbox(threadId: string, loadedMessages: Message[]) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const [outbox, setOutbox] = useAccountStore(OUTBOX);
  const [sentMessages, setSentMessages] = useState<Message[]>([]);

  function discardMessage(id: string) {
    setOutbox((state) => removeMessages(state, [id]));
  }

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: threadId },
    meta: { skipsInvalidation: true, isFailureShownInline: true },
    mutationFn: ({ id, text }: OutgoingMessage) =>
      sendMessage({ client, path: { threadId }, body: { id, text }, throwOnError: true }),
    onSuccess: ({ data: message }) => {
      setSentMessages((messages) => [...messages, message]);
      discardMessage(message.id);
      if (message.topic)
        void queryClient.invalidateQueries({ queryKey: getThreadQueryKey({ client, path: { threadId } }) });
    },
  });
  const sendingIds = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as OutgoingMessage).id,
  });

  // A message whose response was lost still arrives through polling.
  const loadedIds = loadedMessages.map(({ id }) => id);
  const deliveredId = outbox.messages.find(({ id }) => loadedIds.includes(id))?.id;
  useEffect(() => {
    if (deliveredId) setOutbox((state) => removeMessages(state, [deliveredId]));
  }, [deliveredId, setOutbox]);

  function sendText(text: string) {
    const message = { id: randomUUID(), threadId, text };
    mutate(message);
    setOutbox(({ messages }) => ({ messages: [...messages, message] }));
  }

  const unsentMessages: UnsentMessage[] = removeMessages(outbox, loadedIds)
    .messages.filter((message) => message.threadId === threadId)
    .map((message) => ({ ...message, isSending: sendingIds.includes(message.id) }));

  return { sentMessages, unsentMessages, sendText, retryMessage: mutate, discardMessage };
}
