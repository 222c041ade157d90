import { listThreadsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { listThreads } from '@/api/generated/sdk.gen';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useApiClient } from '@/providers/api-provider';

import { useUnreadPolling } from './use-unread-polling';

export function useThreads() {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: listThreadsQueryKey({ client }),
    fetchPage: (cursor, signal) => listThreads({ client, signal, query: { cursor } }),
    isStored: true,
    ...useUnreadPolling(),
  });
}
