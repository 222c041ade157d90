import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { sendEdit } from '@/api/edit-senders';
import type { Account } from '@/providers/open-account';
import { useAccount } from '@/providers/session-provider';
import { EDIT_QUEUE, flushEditQueue } from '@/stores/edit-queue';

const RETRY_INTERVAL_MS = 15_000;

function startEditQueueSync({ client, queryClient, persister, getStore }: Account): () => void {
  const store = getStore(EDIT_QUEUE);
  const context = { client, updateStoredQuery: persister.updateStoredQuery };
  let isFlushing = false;

  async function flushWhenIdle() {
    if (isFlushing || !onlineManager.isOnline()) return;
    isFlushing = true;
    const settledCount = await flushEditQueue(store, (edit, envelope) => sendEdit(edit, envelope, context));
    isFlushing = false;
    if (settledCount > 0) await queryClient.invalidateQueries();
  }

  function requestFlush() {
    void flushWhenIdle();
  }

  const unsubscribeFromQueue = store.subscribe(requestFlush);
  const unsubscribeFromNetwork = onlineManager.subscribe(requestFlush);
  const timer = setInterval(requestFlush, RETRY_INTERVAL_MS);
  requestFlush();
  return () => {
    unsubscribeFromQueue();
    unsubscribeFromNetwork();
    clearInterval(timer);
  };
}

/** Sends the account's queued edits whenever the server is reachable. */
export function useEditQueueSync(): void {
  const account = useAccount();
  useEffect(() => startEditQueueSync(account), [account]);
}
