import { useMutation } from '@tanstack/react-query';

import {
  blockUserMutation,
  listBlockedUsersQueryKey,
  unblockUserMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { listBlockedUsers } from '@/api/generated/sdk.gen';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useApiClient } from '@/providers/api-provider';

export function useBlockedUsers() {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: listBlockedUsersQueryKey({ client }),
    fetchPage: (cursor, signal) => listBlockedUsers({ client, query: { cursor }, signal, throwOnError: true }),
  });
}

export function useBlockUser() {
  return useMutation(blockUserMutation({ client: useApiClient() }));
}

export function useUnblockUser() {
  return useMutation(unblockUserMutation({ client: useApiClient() }));
}
