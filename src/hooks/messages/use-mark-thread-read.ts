import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  countUnreadMessagesQueryKey,
  listThreadsQueryKey,
  markThreadReadMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useApiClient } from '@/providers/api-provider';

/** Marks the thread as read up to `sequenceNumber` whenever that changes while the chat is in front. */
export function useMarkThreadRead(threadId: string, sequenceNumber: number | undefined): void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    ...markThreadReadMutation({ client }),
    meta: { skipsInvalidation: true, isFailureShownInline: true },
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: listThreadsQueryKey({ client }) });
      void queryClient.invalidateQueries({ queryKey: countUnreadMessagesQueryKey({ client }) });
    },
  });

  useEffect(() => {
    if (sequenceNumber && isFocused && isOnline) mutate({ path: { threadId }, body: { sequenceNumber } });
  }, [threadId, sequenceNumber, isFocused, isOnline, mutate]);
}
