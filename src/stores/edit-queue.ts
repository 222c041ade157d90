import type { StoreApi } from 'zustand/vanilla';

import { getApiFailure, isRefusal, type FailureCode } from '@/api/api-failure';
import type { EditKind, EditPayloads } from '@/api/edit-senders';
import type { EditEnvelope } from '@/api/queued-edit';

import type { AccountStoreDefinition } from './account-stores';

export interface QueuedEdit<Kind extends EditKind = EditKind> {
  editId: string;
  editedAt: string;
  kind: Kind;
  payload: EditPayloads[Kind];
  /** Names the edit to the user if the server refuses it. */
  label: string;
}

export interface EditQueueState {
  /** Oldest first. */
  edits: QueuedEdit[];
  /** Kept until the user has seen them. */
  refusedEdits: { editId: string; label: string; code: FailureCode }[];
}

export const EDIT_QUEUE: AccountStoreDefinition<EditQueueState> = {
  name: 'edit-queue',
  retention: 'session',
  initialState: { edits: [], refusedEdits: [] },
};

export function filterQueuedEdits<Kind extends EditKind>(edits: QueuedEdit[], kind: Kind): QueuedEdit<Kind>[] {
  return edits.filter((edit): edit is QueuedEdit<Kind> => edit.kind === kind);
}

/**
 * Sends the queued edits in order, including those added meanwhile, and stops at the first failure that a retry could
 * fix. Returns the number of edits that left the queue.
 */
export async function flushEditQueue(
  store: StoreApi<EditQueueState>,
  sendEdit: (edit: QueuedEdit, envelope: EditEnvelope) => Promise<void>,
  getNow: () => Date = () => new Date(),
): Promise<number> {
  let settledCount = 0;
  for (let edit = store.getState().edits[0]; edit; edit = store.getState().edits[0]) {
    const { editId, editedAt, label } = edit;
    const newRefusals: EditQueueState['refusedEdits'] = [];
    try {
      await sendEdit(edit, { editId, editedAt, sentAt: getNow().toISOString() });
    } catch (error) {
      const failure = getApiFailure(error);
      if (!isRefusal(failure)) break;
      newRefusals.push({ editId, label, code: failure.code });
    }
    store.setState(({ edits, refusedEdits }) => ({
      edits: edits.filter((queuedEdit) => queuedEdit.editId !== editId),
      refusedEdits: [...refusedEdits, ...newRefusals],
    }));
    settledCount += 1;
  }
  return settledCount;
}
