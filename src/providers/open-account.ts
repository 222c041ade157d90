import type { QueryClient } from '@tanstack/react-query';

import { createApiClient } from '@/api/api-client';
import { getProfileQueryKey, listOwnMembershipsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { Client } from '@/api/generated/client';
import type { Profile, SignInResult } from '@/api/generated/types.gen';
import { i18n } from '@/locales/i18n';
import { openAccountStorage, type AccountStorage, type Retention } from '@/stores/account-storage';
import { createAccountStoreGetter, type GetAccountStore } from '@/stores/account-stores';
import { createAccountPersister, type AccountPersister } from '@/stores/query-persister';
import { deleteSession } from '@/stores/session-storage';
import { showToast } from '@/stores/toast';

import { createAppQueryClient } from './api-provider';
import type { Environment } from './environment-context';

export type SessionEndReason = 'unauthenticated' | 'signed_out' | 'account_deleted';

const DELETED_RETENTIONS: Record<SessionEndReason, Retention[]> = {
  unauthenticated: ['cache'],
  signed_out: ['cache', 'session'],
  account_deleted: ['cache', 'session', 'account'],
};

/** Everything that belongs to one signed-in account. Nothing in it is shared with the next account. */
export interface Account {
  token: string;
  initialProfile: Profile;
  client: Client;
  queryClient: QueryClient;
  storage: AccountStorage;
  persister: AccountPersister;
  getStore: GetAccountStore;
  /** Ends the session on this phone. Only the first call has an effect. */
  endSession: (reason: SessionEndReason) => Promise<void>;
}

export async function openAccount(
  { apiUrl, device }: Environment,
  { token, profile }: SignInResult,
  onSessionEnd: () => void,
): Promise<Account> {
  const queryClient = createAppQueryClient(device);
  const storage = await openAccountStorage(profile.id, (error) => {
    device.crashReporter.recordError(error);
    showToast(i18n.t('common.storageFull'), 'danger');
  });
  let hasEnded = false;

  async function endSession(reason: SessionEndReason) {
    if (hasEnded) return;
    hasEnded = true;
    device.sharing.deleteSharedFiles();
    await Promise.all([deleteSession(device.tokenStorage), storage.close(DELETED_RETENTIONS[reason])]).catch(
      device.crashReporter.recordError,
    );
    onSessionEnd();
    if (reason === 'unauthenticated') showToast(i18n.t('problems.unauthenticated'), 'danger');
  }

  function refreshAccess(refusedUrl: string) {
    // A refusal of one of these two requests would otherwise repeat without end.
    if (/\/(memberships|profile)$/.test(refusedUrl)) return;
    void queryClient.invalidateQueries({ queryKey: listOwnMembershipsQueryKey({ client }) });
    void queryClient.invalidateQueries({ queryKey: getProfileQueryKey({ client }) });
  }

  const client = createApiClient(apiUrl, {
    token,
    onUnauthenticated: () => void endSession('unauthenticated'),
    onForbidden: refreshAccess,
  });

  return {
    token,
    initialProfile: profile,
    client,
    queryClient,
    storage,
    persister: createAccountPersister(storage, queryClient),
    getStore: createAccountStoreGetter(storage.stateStorage),
    endSession,
  };
}
