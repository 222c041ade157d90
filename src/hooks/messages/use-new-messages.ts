import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getApiFailure, isRefusal } from '@/api/api-failure';
import { listNewMessagesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { listNewMessages } from '@/api/generated/sdk.gen';
import type { Message } from '@/api/generated/types.gen';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useApiClient } from '@/providers/api-provider';

const POLL_INTERVAL_MS = 2000;

/**
 * Collects the messages that follow `history`, oldest first. Each poll asks only for what it does not have yet. React
 * Query pauses the interval while the app is in the background.
 */
export function useNewMessages(threadId: string, history: Message[] | undefined) {
  const client = useApiClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const path = { threadId };
  const historyEnd = history?.[0]?.sequenceNumber ?? 0;
  return useQuery({
    queryKey: listNewMessagesQueryKey({ client, path, query: { after: historyEnd } }),
    queryFn: async ({ client: queryClient, queryKey, signal }): Promise<Message[]> => {
      const knownMessages = queryClient.getQueryData<Message[]>(queryKey) ?? [];
      const after = knownMessages.at(-1)?.sequenceNumber ?? historyEnd;
      const { data } = await listNewMessages({ client, signal, path, query: { after }, throwOnError: true });
      return [...knownMessages, ...data.items];
    },
    initialData: [],
    enabled: history !== undefined && isFocused && isOnline,
    refetchInterval: ({ state }) => (isRefusal(getApiFailure(state.error)) ? false : POLL_INTERVAL_MS),
    retry: false,
  });
}
