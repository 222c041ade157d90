import { useQuery } from '@tanstack/react-query';

import { countUnreadMessagesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

import { useUnreadPolling } from './use-unread-polling';

export function useUnreadCount(): number {
  const client = useApiClient();
  return useQuery({ ...countUnreadMessagesOptions({ client }), ...useUnreadPolling() }).data?.unreadCount ?? 0;
}
