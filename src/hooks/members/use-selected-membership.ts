import { useEffect } from 'react';

import type { OwnMembership } from '@/api/generated/types.gen';
import { useAccountStore } from '@/hooks/common/use-account-store';
import { WORKSPACE_SELECTION } from '@/stores/workspace-selection';

import { useMemberships } from './use-memberships';

/** The selected facility's membership, or null without a selection. A user's only membership selects itself. */
export function useSelectedMembership(): OwnMembership | null {
  const memberships = useMemberships().data?.items ?? [];
  const [{ workspaceId }] = useAccountStore(WORKSPACE_SELECTION);
  const onlyMembership = memberships.length === 1 ? memberships[0] : undefined;
  return memberships.find((membership) => membership.workspaceId === workspaceId) ?? onlyMembership ?? null;
}

export function useSelectWorkspace() {
  const [, setSelection] = useAccountStore(WORKSPACE_SELECTION);
  return (workspaceId: string) => {
    setSelection({ workspaceId });
  };
}

/** Stores the implicit selection of a user's only membership, so that gaining a second one does not clear it. */
export function useSelectionSync(): void {
  const workspaceId = useSelectedMembership()?.workspaceId;
  const [{ workspaceId: storedWorkspaceId }, setSelection] = useAccountStore(WORKSPACE_SELECTION);
  useEffect(() => {
    if (workspaceId && workspaceId !== storedWorkspaceId) setSelection({ workspaceId });
  }, [workspaceId, storedWorkspaceId, setSelection]);
}
