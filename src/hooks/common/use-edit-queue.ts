import { randomUUID } from 'expo-crypto';
import { startTransition, useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { EditKind, EditPayloads } from '@/api/edit-senders';
import { useAccount } from '@/providers/session-provider';
import { EDIT_QUEUE, filterQueuedEdits, type QueuedEdit } from '@/stores/edit-queue';

function useQueueStore() {
  return useAccount().getStore(EDIT_QUEUE);
}

/** Returns a function that queues an edit. The edit is sent at once when online, and survives a restart. */
export function useEnqueueEdit() {
  const store = useQueueStore();
  return useCallback(
    <Kind extends EditKind>(kind: Kind, payload: EditPayloads[Kind], label: string) => {
      const edit = { editId: randomUUID(), editedAt: new Date().toISOString(), kind, payload, label };
      store.setState(({ edits }) => ({ edits: [...edits, edit] }));
    },
    [store],
  );
}

/**
 * Returns the unsent edits of one kind, oldest first, for a screen to lay over the stored data. The caller renders again
 * only when an edit that passes `isIncluded` changes.
 */
export function useQueuedEdits<Kind extends EditKind>(
  kind: Kind,
  isIncluded?: (edit: QueuedEdit<Kind>) => boolean,
): QueuedEdit<Kind>[] {
  return useStore(
    useQueueStore(),
    useShallow(({ edits }) => filterQueuedEdits(edits, kind).filter((edit) => isIncluded?.(edit) ?? true)),
  );
}

/**
 * useQueuedEdits for totals and summaries. It updates in a transition, so that the edited control paints first.
 * useDeferredValue would also render the caller in the urgent pass.
 */
export function useDeferredQueuedEdits<Kind extends EditKind>(kind: Kind): QueuedEdit<Kind>[] {
  const store = useQueueStore();
  const [edits, setEdits] = useState(() => store.getState().edits);
  useEffect(() => {
    function updateEdits() {
      startTransition(() => setEdits(store.getState().edits));
    }
    updateEdits();
    return store.subscribe(updateEdits);
  }, [store]);
  return filterQueuedEdits(edits, kind);
}

export function useQueuedEditCount(): number {
  return useStore(useQueueStore(), ({ edits }) => edits.length);
}

export function useRefusedEdits() {
  const store = useQueueStore();
  const refusedEdits = useStore(store, (state) => state.refusedEdits);
  function dismissRefusedEdits() {
    store.setState({ refusedEdits: [] });
  }
  return { refusedEdits, dismissRefusedEdits };
}
