import type { DataTag, QueryKey } from '@tanstack/react-query';

import type { Client } from './generated/client';

/** What the server needs to apply an edit once, and to correct the phone's clock. */
export interface EditEnvelope {
  editId: string;
  editedAt: string;
  sentAt: string;
}

export interface EditSenderContext {
  client: Client;
  /** Changes a stored query in memory and on disk. `queryKey` comes from a generated options function. */
  updateStoredQuery: <Data>(queryKey: DataTag<QueryKey, Data, unknown>, update: (data: Data) => Data) => Promise<void>;
}

/** Sends one queued edit, then writes the server's result into the stored queries that show it. */
export type EditSender<Payload> = (
  payload: Payload,
  envelope: EditEnvelope,
  context: EditSenderContext,
) => Promise<void>;
