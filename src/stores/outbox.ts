import type { AccountStoreDefinition } from './account-stores';

export interface OutgoingMessage {
  /** The same on every attempt, so that a retry makes no second message. */
  id: string;
  threadId: string;
  text: string;
}

/** The messages that the server has not confirmed, oldest first. */
export const OUTBOX: AccountStoreDefinition<{ messages: OutgoingMessage[] }> = {
  name: 'outbox',
  retention: 'session',
  initialState: { messages: [] },
};
