import { useMutation } from '@tanstack/react-query';

import {
  cancelInviteMutation,
  inviteMemberMutation,
  resendInviteMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useInviteMember() {
  const client = useApiClient();
  return useMutation(inviteMemberMutation({ client }));
}

export function useResendInvite() {
  const client = useApiClient();
  return useMutation(resendInviteMutation({ client }));
}

export function useCancelInvite() {
  const client = useApiClient();
  return useMutation(cancelInviteMutation({ client }));
}
