import { useEffect } from 'react';

import { useDevice } from '@/providers/environment-context';
import { useAccount } from '@/providers/session-provider';

import { useMemberships } from './use-memberships';

const WORKSPACE_ID_PATTERN = /"workspaceId":"([^"]+)"/;

/** Erases, from memory and from the phone, every query of a workspace that the user no longer owns or manages. */
export function useLostWorkspaceCleanup(): void {
  const { storage, queryClient } = useAccount();
  const { crashReporter } = useDevice();
  const memberships = useMemberships().data?.items;

  useEffect(() => {
    if (!memberships) return;
    const workspaceIds = new Set(
      memberships.filter(({ role }) => role !== 'staff').map(({ workspaceId }) => workspaceId),
    );
    function isOfLostWorkspace(key: string): boolean {
      const workspaceId = WORKSPACE_ID_PATTERN.exec(key)?.[1];
      return workspaceId !== undefined && !workspaceIds.has(workspaceId);
    }
    queryClient.removeQueries({ predicate: ({ queryHash }) => isOfLostWorkspace(queryHash) });
    storage.deleteCacheEntries(isOfLostWorkspace).catch(crashReporter.recordError);
  }, [memberships, queryClient, storage, crashReporter]);
}
