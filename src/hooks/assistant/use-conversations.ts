import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import {
  deleteConversationMutation,
  getConversationOptions,
  listConversationsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { listConversations } from '@/api/generated/sdk.gen';
import { getApiFailure, isRefusal } from '@/api/api-failure';
import { useAccountStore } from '@/hooks/common/use-account-store';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { getConversationDraftKey, hasPendingTurn } from '@/lib/assistant';
import { useApiClient } from '@/providers/api-provider';
import { DRAFTS } from '@/stores/drafts';

const POLL_INTERVAL_MS = 1000;

export function useConversations() {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: listConversationsQueryKey({ client }),
    fetchPage: (cursor, signal) => listConversations({ client, signal, query: { cursor } }),
    isStored: true,
  });
}

/** Polls while an answer is pending. It is not stored on the phone, where its text would outlast the access to it. */
export function useConversation(conversationId: string | undefined) {
  const client = useApiClient();
  const options = getConversationOptions({ client, path: { conversationId: conversationId ?? '' } });
  return useQuery({
    ...options,
    queryFn: conversationId ? options.queryFn : skipToken,
    refetchInterval: ({ state }) =>
      hasPendingTurn(state.data) && !isRefusal(getApiFailure(state.error)) && POLL_INTERVAL_MS,
  });
}

/** Also erases the conversation's unsent question and edited drafts from the phone. */
export function useDeleteConversation() {
  const client = useApiClient();
  const [, setDrafts] = useAccountStore(DRAFTS);
  return useMutation({
    ...deleteConversationMutation({ client }),
    onSuccess: (_data, { path }) => {
      const keyPrefix = getConversationDraftKey(path.conversationId);
      setDrafts(({ texts }) => ({
        texts: Object.fromEntries(Object.entries(texts).filter(([key]) => !key.startsWith(keyPrefix))),
      }));
    },
  });
}
