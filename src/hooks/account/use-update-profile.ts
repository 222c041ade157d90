import { useMutation } from '@tanstack/react-query';

import { getProfileQueryKey, updateProfileMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useAccount } from '@/providers/session-provider';

export function useUpdateProfile() {
  const { client, queryClient } = useAccount();
  return useMutation({
    ...updateProfileMutation({ client }),
    onSuccess: (profile) => queryClient.setQueryData(getProfileQueryKey({ client }), profile),
  });
}
