import { queryOptions, useQueries } from '@tanstack/react-query';

import { listChecklistProgressOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useManagedMemberships } from '@/hooks/members/use-managed-memberships';
import { useAccount } from '@/providers/session-provider';

import { useLibrary } from './use-library';

/** Keeps the library and each managed facility's progress on the phone, whether or not the user opens them. */
export function useLibrarySync(): void {
  const { client, persister } = useAccount();
  useLibrary();
  useQueries({
    queries: useManagedMemberships().map(({ workspaceId }) =>
      queryOptions({
        ...listChecklistProgressOptions({ client, path: { workspaceId } }),
        persister: persister.persisterFn,
      }),
    ),
  });
}
