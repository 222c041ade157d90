import { AxiosError, type AxiosResponse } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { EditEnvelope } from '@/api/queued-edit';

import { buildChecklistEdit } from '../../test/factories/edit-queue';
import { flushEditQueue, type EditQueueState, type QueuedEdit } from './edit-queue';

function buildHttpError(status: number, code?: string): AxiosError {
  return new AxiosError('Request failed', undefined, undefined, undefined, { status, data: { code } } as AxiosResponse);
}

/** Sending an edit rejects with the entry of `errorsById` for its id, if there is one. */
function createQueue(edits: QueuedEdit[], errorsById = new Map<string, Error>()) {
  const store = createStore<EditQueueState>(() => ({ edits, refusedEdits: [] }));
  const envelopes: EditEnvelope[] = [];

  function sendEdit({ editId }: QueuedEdit, envelope: EditEnvelope) {
    envelopes.push(envelope);
    const error = errorsById.get(editId);
    return error ? Promise.reject(error) : Promise.resolve();
  }

  return {
    store,
    envelopes,
    flushQueue: (now = '2027-01-10T16:00:00.000Z') => flushEditQueue(store, sendEdit, () => new Date(now)),
    listSentIds: () => envelopes.map(({ editId }) => editId),
    listQueuedIds: () => store.getState().edits.map(({ editId }) => editId),
  };
}

const FIRST_EDIT = buildChecklistEdit('first');
const SECOND_EDIT = buildChecklistEdit('second');

describe('flushEditQueue', () => {
  it('sends the edits oldest first, including one added during the flush', async () => {
    const queue = createQueue([FIRST_EDIT, SECOND_EDIT]);

    const result = queue.flushQueue();
    queue.store.setState(({ edits }) => ({ edits: [...edits, buildChecklistEdit('third')] }));

    expect(await result).toBe(3);
    expect(queue.listSentIds()).toEqual(['first', 'second', 'third']);
    expect(queue.store.getState()).toEqual({ edits: [], refusedEdits: [] });
  });

  it.each([
    ['a network error', new AxiosError('Network Error', 'ERR_NETWORK')],
    ['a timeout', new AxiosError('Timeout', 'ECONNABORTED')],
    ['a 401', buildHttpError(401)],
    ['a 429', buildHttpError(429)],
    ['a 503', buildHttpError(503)],
  ])('stops at %s and keeps every edit', async (_name, error) => {
    const queue = createQueue([FIRST_EDIT, SECOND_EDIT], new Map([['first', error]]));

    await queue.flushQueue();

    expect(queue.listSentIds()).toEqual(['first']);
    expect(queue.store.getState()).toEqual({ edits: [FIRST_EDIT, SECOND_EDIT], refusedEdits: [] });
  });

  it('retries with the same editId and editedAt, and a new sentAt', async () => {
    const errorsById = new Map([['first', buildHttpError(503)]]);
    const queue = createQueue([FIRST_EDIT], errorsById);
    await queue.flushQueue();
    errorsById.clear();

    await queue.flushQueue('2027-01-10T17:00:00.000Z');

    expect(queue.envelopes[1]).toEqual({
      editId: 'first',
      editedAt: FIRST_EDIT.editedAt,
      sentAt: '2027-01-10T17:00:00.000Z',
    });
    expect(queue.listQueuedIds()).toEqual([]);
  });

  it('reports a refused edit and sends the next', async () => {
    const queue = createQueue([FIRST_EDIT, SECOND_EDIT], new Map([['first', buildHttpError(403, 'forbidden')]]));

    await queue.flushQueue();

    expect(queue.listSentIds()).toEqual(['first', 'second']);
    expect(queue.store.getState()).toEqual({
      edits: [],
      refusedEdits: [{ editId: 'first', label: FIRST_EDIT.label, code: 'forbidden' }],
    });
  });

  it.each([
    ['a 500', buildHttpError(500)],
    ['an exception', new TypeError('Unexpected response')],
  ])('after %s blocks only the later edits of the same item', async (_name, error) => {
    const sameItemEdit = buildChecklistEdit('same-item', FIRST_EDIT.payload.itemId);
    const queue = createQueue([FIRST_EDIT, sameItemEdit, SECOND_EDIT], new Map([['first', error]]));

    await queue.flushQueue();

    expect(queue.listSentIds()).toEqual(['first', 'second']);
    expect(queue.listQueuedIds()).toEqual(['first', 'same-item']);
  });

  it('keeps an edit that got a 500 many times on two dates', async () => {
    const queue = createQueue([FIRST_EDIT], new Map([['first', buildHttpError(500)]]));

    for (const day of [10, 10, 10, 20, 20]) await queue.flushQueue(`2027-01-${day}T16:00:00Z`);

    expect(queue.listQueuedIds()).toEqual(['first']);
  });

  it('reports an edit that got a 500 on three dates', async () => {
    const queue = createQueue([FIRST_EDIT], new Map([['first', buildHttpError(500)]]));

    for (const day of [10, 11, 12]) await queue.flushQueue(`2027-01-${day}T16:00:00Z`);

    expect(queue.store.getState()).toEqual({
      edits: [],
      refusedEdits: [{ editId: 'first', label: FIRST_EDIT.label, code: 'internal_error' }],
    });
  });
});
