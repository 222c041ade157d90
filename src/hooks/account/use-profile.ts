import { useQuery } from '@tanstack/react-query';

import { getProfileOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Profile } from '@/api/generated/types.gen';
import { useAccount } from '@/providers/session-provider';

/** Returns the signed-in user's profile: the stored one at first, then the server's. */
export function useProfile(): Profile {
  const { client, initialProfile } = useAccount();
  return useQuery({ ...getProfileOptions({ client }), initialData: initialProfile, initialDataUpdatedAt: 0 }).data;
}
