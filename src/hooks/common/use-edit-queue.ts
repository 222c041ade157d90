import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import type { EditKind, EditPayloads } from '@/api/edit-senders';
import { useAccount } from '@/providers/session-provider';
import { EDIT_QUEUE, filterQueuedEdits, type QueuedEdit } from '@/stores/edit-queue';

import { useAccountStore } from './use-account-store';

/** Returns a function that queues an edit. The edit is sent at once when online, and survives a restart. */
export function useEnqueueEdit() {
  const store = useAccount().getStore(EDIT_QUEUE);
  return useCallback(
    <Kind extends EditKind>(kind: Kind, payload: EditPayloads[Kind], label: string) => {
      const edit = { editId: randomUUID(), editedAt: new Date().toISOString(), kind, payload, label };
      store.setState(({ edits }) => ({ edits: [...edits, edit] }));
    },
    [store],
  );
}

/** Returns the unsent edits of one kind, oldest first, for a screen to lay over the stored data. */
export function useQueuedEdits<Kind extends EditKind>(kind: Kind): QueuedEdit<Kind>[] {
  const [{ edits }] = useAccountStore(EDIT_QUEUE);
  return filterQueuedEdits(edits, kind);
}

export function useQueuedEditCount(): number {
  const [{ edits }] = useAccountStore(EDIT_QUEUE);
  return edits.length;
}

export function useRefusedEdits() {
  const [{ refusedEdits }, setQueue] = useAccountStore(EDIT_QUEUE);
  function dismissRefusedEdits() {
    setQueue({ refusedEdits: [] });
  }
  return { refusedEdits, dismissRefusedEdits };
}
