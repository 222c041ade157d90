import { useCallback, useState } from 'react';

import type { ChecklistChange, LibraryItem } from '@/api/generated/types.gen';
import { useEnqueueEdit } from '@/hooks/common/use-edit-queue';
import { useDevice } from '@/providers/environment-context';
import { useAccount } from '@/providers/session-provider';
import { EDIT_QUEUE, filterQueuedEdits } from '@/stores/edit-queue';

/** Queues checklist edits for `workspaceId`. Without one, an edit opens the switcher that takes `switcherProps`. */
export function useChecklistEditor(workspaceId: string | undefined) {
  const queue = useAccount().getStore(EDIT_QUEUE);
  const enqueueEdit = useEnqueueEdit();
  const { haptics } = useDevice();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  const editItem = useCallback(
    ({ id: itemId, title }: LibraryItem, change: ChecklistChange) => {
      if (!workspaceId) {
        setIsSwitcherOpen(true);
        return;
      }
      const previousEdit = filterQueuedEdits(queue.getState().edits, 'checklist')
        .filter(({ payload }) => payload.workspaceId === workspaceId && payload.itemId === itemId)
        .filter(({ payload }) => payload.change.field === change.field)
        .pop();
      haptics.playSelection();
      enqueueEdit('checklist', { workspaceId, itemId, change, previousEditId: previousEdit?.editId }, title);
    },
    [workspaceId, queue, haptics, enqueueEdit],
  );

  return {
    editItem,
    openSwitcher: () => setIsSwitcherOpen(true),
    switcherProps: { isOpen: isSwitcherOpen, onClose: () => setIsSwitcherOpen(false) },
  };
}
