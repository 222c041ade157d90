import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getThreadQueryKey, startThreadMutation } from '@/api/generated/@tanstack/react-query.gen';
import type { ThreadSource } from '@/api/generated/types.gen';
import { useApiClient } from '@/providers/api-provider';

/** Opens the chat with the person behind a room post, a network post or a claimed facility. */
export function useStartThread() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    ...startThreadMutation({ client }),
    meta: { skipsInvalidation: true },
    onSuccess: (thread) =>
      queryClient.setQueryData(getThreadQueryKey({ client, path: { threadId: thread.id } }), thread),
  });

  function startThread(source: ThreadSource) {
    mutate({ body: source }, { onSuccess: ({ id }) => navigation.navigate('Chat', { threadId: id }) });
  }

  return { startThread, isStarting: isPending };
}
