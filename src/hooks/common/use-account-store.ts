import { useStore, type StoreApi } from 'zustand';

import { useAccount } from '@/providers/session-provider';
import type { AccountStoreDefinition } from '@/stores/account-stores';

/** Returns the signed-in account's state for `definition`, and its setter. */
export function useAccountStore<State>(
  definition: AccountStoreDefinition<State>,
): [State, StoreApi<State>['setState']] {
  const store = useAccount().getStore(definition);
  return [useStore(store), store.setState];
}
