import { useMutation } from '@tanstack/react-query';

import { signOut, signOutEverywhere } from '@/api/generated/sdk.gen';
import { useAccount } from '@/providers/session-provider';

export type SignOutScope = 'here' | 'everywhere';

/** Signing out `here` works offline too. Signing out `everywhere` needs the server, and fails visibly without it. */
export function useSignOut() {
  const { client, endSession } = useAccount();
  return useMutation({
    mutationFn: async (scope: SignOutScope) => {
      if (scope === 'everywhere') await signOutEverywhere({ client });
      await endSession('signed_out');
      if (scope === 'here') void signOut({ client, throwOnError: false });
    },
    meta: { skipsInvalidation: true },
  });
}
