import { listMessagesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { listMessages } from '@/api/generated/sdk.gen';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useApiClient } from '@/providers/api-provider';

/** The thread's messages up to the time of loading, newest first. They are not stored on the phone. */
export function useMessageHistory(threadId: string) {
  const client = useApiClient();
  const path = { threadId };
  return usePagedQuery({
    queryKey: listMessagesQueryKey({ client, path }),
    fetchPage: (cursor, signal) => listMessages({ client, signal, path, query: { cursor } }),
    staleTime: 0,
  });
}
