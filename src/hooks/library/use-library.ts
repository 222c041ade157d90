import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { downloadLibraryOptions, getLibraryVersionQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { getLibraryVersion } from '@/api/generated/sdk.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useManagedMemberships } from '@/hooks/members/use-managed-memberships';
import { useMemberships } from '@/hooks/members/use-memberships';
import { useSelectedMembership } from '@/hooks/members/use-selected-membership';
import { useAccount } from '@/providers/session-provider';

/**
 * The library's items, stored on the phone. A refresh requests only the version, and the content when that differs.
 * Every managed facility unlocks the same items, so one copy serves them all.
 */
export function useLibrary() {
  const { client, queryClient, persister } = useAccount();
  const memberships = useMemberships();
  const isStaffSelected = useSelectedMembership()?.role === 'staff';
  const request = { client, query: { workspaceId: useManagedMemberships()[0]?.workspaceId } };
  const enabled = memberships.data !== undefined;
  const contentOptions = queryOptions({
    ...downloadLibraryOptions(request),
    persister: persister.downloadPersisterFn,
    staleTime: 'static',
  });

  const content = useQuery({ ...contentOptions, enabled });
  const sync = useStoredQuery({
    queryKey: getLibraryVersionQueryKey(request),
    enabled,
    queryFn: async () => {
      const [{ data }, stored] = await Promise.all([getLibraryVersion(request), queryClient.query(contentOptions)]);
      if (stored.version !== data.version) await queryClient.query({ ...contentOptions, staleTime: 0 });
      return data;
    },
  });

  const storedItems = content.data?.items;
  const items = useMemo(
    () => storedItems?.map((item) => (isStaffSelected && item.tier === 'member' ? { ...item, content: null } : item)),
    [storedItems, isStaffSelected],
  );
  return {
    data: items,
    error: enabled ? (sync.error ?? (items ? null : content.error)) : memberships.error,
    refetch: () => queryClient.invalidateQueries(),
    syncedAtMs: sync.dataUpdatedAt,
  };
}
