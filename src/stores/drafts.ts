import type { AccountStoreDefinition } from './account-stores';

/** Unsent text, by a key that names where it was typed, such as `thread/<id>`. */
export const DRAFTS: AccountStoreDefinition<{ texts: Record<string, string> }> = {
  name: 'drafts',
  retention: 'session',
  initialState: { texts: {} },
};
