import { useState } from 'react';

import type { LibraryItem } from '@/api/generated/types.gen';
import { isMatchingFilter, type ChecklistFilter } from '@/lib/library-rows';
import { useAccount } from '@/providers/session-provider';
import { EDIT_QUEUE, filterQueuedEdits } from '@/stores/edit-queue';

import type { DeriveChecklistState } from './use-checklist';

/** The matches are fixed when a filter is chosen, so that a ticked item stays in view and a wrong tap can be undone. */
export function useChecklistFilter(items: LibraryItem[] | undefined, deriveState: DeriveChecklistState | undefined) {
  const queue = useAccount().getStore(EDIT_QUEUE);
  const [filter, setFilter] = useState<ChecklistFilter>('all');
  const [matchingIds, setMatchingIds] = useState(new Set<string>());

  function selectFilter(nextFilter: ChecklistFilter) {
    if (!items || !deriveState) return;
    const edits = filterQueuedEdits(queue.getState().edits, 'checklist');
    const matches = items.filter(
      (item) => item.content && isMatchingFilter(deriveState(item, edits).status, nextFilter),
    );
    setFilter(nextFilter);
    setMatchingIds(new Set(matches.map(({ id }) => id)));
  }

  return { filter, selectFilter, isShown: ({ id }: LibraryItem) => filter === 'all' || matchingIds.has(id) };
}
