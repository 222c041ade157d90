import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  leaveWorkspaceMutation,
  listOwnMembershipsOptions,
  revokeMemberMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useRevokeMember() {
  const client = useApiClient();
  return useMutation(revokeMemberMutation({ client }));
}

/** Drops the membership and the workspace's queries at once, since the server would answer a refresh with a 403. */
export function useLeaveWorkspace() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    ...leaveWorkspaceMutation({ client }),
    meta: { endedPathParameters: ['workspaceId'] },
    onSuccess: (_data, { path }) => {
      queryClient.setQueryData(
        listOwnMembershipsOptions({ client }).queryKey,
        (list) => list && { items: list.items.filter(({ workspaceId }) => workspaceId !== path.workspaceId) },
      );
      queryClient.removeQueries({ queryKey: [{ path }] });
    },
  });
}
