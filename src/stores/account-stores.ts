import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Retention } from './account-storage';

/** Describes a zustand store that exists once per account and is kept on the phone. */
export interface AccountStoreDefinition<State> {
  name: string;
  retention: Exclude<Retention, 'cache'>;
  initialState: State;
}

export type GetAccountStore = <State>(definition: AccountStoreDefinition<State>) => StoreApi<State>;

/** Returns a function that creates each store of one account on first use. */
export function createAccountStoreGetter(stateStorage: StateStorage): GetAccountStore {
  const stores = new Map<string, unknown>();
  return <State>({ name, retention, initialState }: AccountStoreDefinition<State>) => {
    if (!stores.has(name)) {
      const options = { name: `${retention}/${name}`, storage: createJSONStorage<State>(() => stateStorage) };
      stores.set(name, createStore<State>()(persist(() => initialState, options)));
    }
    return stores.get(name) as StoreApi<State>;
  };
}
