import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { markLawWatchReadMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useUnreadLawWatchIds } from '@/hooks/attention/use-attention-items';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useApiClient } from '@/providers/api-provider';

/** Marks `itemId` as read if it is an unread Law Watch entry. After a failure it only stays unread, so no toast shows. */
export function useMarkLawWatchRead(itemId: string): void {
  const client = useApiClient();
  const isOnline = useIsOnline();
  const isUnread = useUnreadLawWatchIds().includes(itemId);
  const { mutate } = useMutation({ ...markLawWatchReadMutation({ client }), meta: { isFailureShownInline: true } });
  useEffect(() => {
    if (isUnread && isOnline) mutate({ path: { itemId } });
  }, [isUnread, isOnline, itemId, mutate]);
}
