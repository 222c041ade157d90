import { openAccountStorage } from '@/stores/account-storage';
import { createAccountStoreGetter, type AccountStoreDefinition } from '@/stores/account-stores';

/** Writes a store's state to the phone's storage, as an earlier run of the app would have. */
export async function writeAccountState<State>(
  accountId: string,
  definition: AccountStoreDefinition<State>,
  state: Partial<State>,
): Promise<void> {
  const storage = await openAccountStorage(accountId, (error) => {
    throw error;
  });
  createAccountStoreGetter(storage.stateStorage)(definition).setState(state);
  await storage.close([]);
}
