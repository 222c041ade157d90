import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useMemberships } from './use-memberships';

/** Refreshes every query when a membership starts, ends or changes role, since claims, rooms and attention follow it. */
export function useAccessChangeRefresh(): void {
  const queryClient = useQueryClient();
  const accessKey = useMemberships()
    .data?.items.map(({ workspaceId, role }) => `${workspaceId}:${role}`)
    .join();
  const previousKeyRef = useRef(accessKey);

  useEffect(() => {
    const hasChanged = previousKeyRef.current !== undefined && previousKeyRef.current !== accessKey;
    previousKeyRef.current = accessKey;
    if (hasChanged) void queryClient.invalidateQueries();
  }, [accessKey, queryClient]);
}
