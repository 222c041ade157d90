import type { StoreApi } from 'zustand/vanilla';

import { getApiFailure, isRefusal, type FailureCode } from '@/api/api-failure';
import type { EditKind, EditPayloads } from '@/api/edit-senders';
import type { EditEnvelope } from '@/api/queued-edit';
import { formatCalendarDate } from '@/lib/calendar-date';

import type { AccountStoreDefinition } from './account-stores';

/** Counts dates, not attempts, so that neither an outage nor a long time offline discards an edit. */
const MAX_FAILED_DATE_COUNT = 3;

export interface QueuedEdit<Kind extends EditKind = EditKind> {
  editId: string;
  editedAt: string;
  kind: Kind;
  payload: EditPayloads[Kind];
  /** Names the edit to the user if the server refuses it. */
  label: string;
  /** The dates (YYYY-MM-DD) on which sending it ended in a 500 or an exception. */
  failedDates?: string[];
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

/** Edits of one checklist item must arrive in order. Every other edit is independent. */
function getOrderingKey({ editId, payload }: QueuedEdit): string {
  return 'itemId' in payload ? `${payload.workspaceId}/${payload.itemId}` : editId;
}

function removeEdit(store: StoreApi<EditQueueState>, { editId, label }: QueuedEdit, refusalCode?: FailureCode): void {
  store.setState(({ edits, refusedEdits }) => ({
    edits: edits.filter((edit) => edit.editId !== editId),
    refusedEdits: refusalCode ? [...refusedEdits, { editId, label, code: refusalCode }] : refusedEdits,
  }));
}

/** Returns the number of dates on which `edit` has failed, including `date`. */
function recordFailedDate(store: StoreApi<EditQueueState>, edit: QueuedEdit, date: string): number {
  const { editId, failedDates = [] } = edit;
  if (failedDates.includes(date)) return failedDates.length;
  const failedEdit = { ...edit, failedDates: [...failedDates, date] };
  store.setState(({ edits }) => ({ edits: edits.map((other) => (other.editId === editId ? failedEdit : other)) }));
  return failedEdit.failedDates.length;
}

/**
 * Sends the queued edits in order, including those added meanwhile, and returns the number that left the queue. It stops
 * at a failure that would affect every edit, such as a timeout or a 401. A 500 or an exception can be specific to one
 * edit, so it blocks only the edits with the same ordering key, and counts as a refusal at MAX_FAILED_DATE_COUNT.
 */
export async function flushEditQueue(
  store: StoreApi<EditQueueState>,
  sendEdit: (edit: QueuedEdit, envelope: EditEnvelope) => Promise<void>,
  getNow: () => Date = () => new Date(),
): Promise<number> {
  const blockedKeys = new Set<string>();
  const findNextEdit = () => store.getState().edits.find((edit) => !blockedKeys.has(getOrderingKey(edit)));
  let settledCount = 0;
  for (let edit = findNextEdit(); edit; edit = findNextEdit()) {
    let refusalCode: FailureCode | undefined;
    try {
      await sendEdit(edit, { editId: edit.editId, editedAt: edit.editedAt, sentAt: getNow().toISOString() });
    } catch (error) {
      const failure = getApiFailure(error);
      const isFault = failure.status === 500 || failure.code === 'unexpected';
      if (!isFault && !isRefusal(failure)) break;
      if (isFault && recordFailedDate(store, edit, formatCalendarDate(getNow())) < MAX_FAILED_DATE_COUNT) {
        blockedKeys.add(getOrderingKey(edit));
        continue;
      }
      refusalCode = failure.code;
    }
    removeEdit(store, edit, refusalCode);
    settledCount += 1;
  }
  return settledCount;
}
