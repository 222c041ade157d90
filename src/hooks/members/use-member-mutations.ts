import { useMutation } from '@tanstack/react-query';

import { leaveWorkspaceMutation, revokeMemberMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useRevokeMember() {
  const client = useApiClient();
  return useMutation(revokeMemberMutation({ client }));
}

export function useLeaveWorkspace() {
  const client = useApiClient();
  return useMutation(leaveWorkspaceMutation({ client }));
}
