import { useMemo } from 'react';

import { listAttentionItemsOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { AttentionItem, OwnMembership } from '@/api/generated/types.gen';
import { useDeferredQueuedEdits } from '@/hooks/common/use-edit-queue';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useMemberships } from '@/hooks/members/use-memberships';
import { useApiClient } from '@/providers/api-provider';

export interface AttentionEntry extends AttentionItem {
  key: string;
  /** Undefined for a Law Watch entry. */
  facility: OwnMembership['facility'] | undefined;
}

function useAttentionQuery() {
  const client = useApiClient();
  return useStoredQuery(listAttentionItemsOptions({ client }));
}

/**
 * The server's list, without the items of a lost facility and those that an unsent edit has dealt with. `data` is
 * undefined until the memberships are known, because every facility would count as lost.
 */
export function useAttentionItems() {
  const { data, error, refetch, dataUpdatedAt } = useAttentionQuery();
  const membershipsQuery = useMemberships();
  const memberships = membershipsQuery.data?.items;
  const edits = useDeferredQueuedEdits('checklist');

  function isResolvedOnPhone({ kind, workspaceId, refId }: AttentionItem): boolean {
    const lastEdit = edits
      .filter(({ payload }) => payload.workspaceId === workspaceId && payload.itemId === refId)
      .pop();
    return kind === 'checklist' && lastEdit !== undefined && lastEdit.payload.change.value !== false;
  }

  const entries = useMemo(
    () =>
      memberships &&
      data?.items.map((item): AttentionEntry => ({
        ...item,
        key: [item.kind, item.workspaceId, item.refId].join(),
        facility: memberships.find(({ workspaceId }) => workspaceId === item.workspaceId)?.facility,
      })),
    [data, memberships],
  );
  const items = entries?.filter((item) => (item.workspaceId === null || item.facility) && !isResolvedOnPhone(item));
  return {
    data: items && { items },
    error: error ?? (memberships ? null : membershipsQuery.error),
    refetch: () => Promise.all([refetch(), membershipsQuery.refetch()]),
    syncedAtMs: dataUpdatedAt,
  };
}

export function useUnreadLawWatchIds(): string[] {
  const items = useAttentionQuery().data?.items ?? [];
  return items.filter(({ kind }) => kind === 'law_watch').map(({ refId }) => refId);
}
