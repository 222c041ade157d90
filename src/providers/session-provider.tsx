import { useEffect, useState, type ReactNode } from 'react';

import type { SignInResult } from '@/api/generated/types.gen';
import { loadSession, saveSession } from '@/stores/session-storage';

import { ApiProvider, GuestApiProvider } from './api-provider';
import { useEnvironment, type Environment } from './environment-context';
import { openAccount, type Account } from './open-account';
import { createRequiredContext } from './required-context';

interface Session {
  /** Null for a guest. */
  account: Account | null;
  startSession: (signInResult: SignInResult) => Promise<void>;
}

const [SessionContext, useSession] = createRequiredContext<Session>('SessionProvider');
export { useSession };

/** For components that render only while signed in. */
export function useAccount(): Account {
  const { account } = useSession();
  if (!account) throw new Error('useAccount requires a signed-in session');
  return account;
}

async function restoreAccount(environment: Environment, onSessionEnd: () => void): Promise<Account | null> {
  try {
    const session = await loadSession(environment.device.tokenStorage);
    return session && (await openAccount(environment, session, onSessionEnd));
  } catch (error) {
    environment.device.crashReporter.recordError(error);
    return null;
  }
}

/** Renders nothing until the stored session is read, and remounts its children whenever the account changes. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const environment = useEnvironment();
  const [account, setAccount] = useState<Account | null>();

  useEffect(() => {
    void restoreAccount(environment, () => {
      setAccount(null);
    }).then(setAccount);
  }, [environment]);

  async function startSession(signInResult: SignInResult) {
    await saveSession(environment.device.tokenStorage, signInResult);
    setAccount(
      await openAccount(environment, signInResult, () => {
        setAccount(null);
      }),
    );
  }

  if (account === undefined) return null;
  return (
    <SessionContext value={{ account, startSession }}>
      {account ? (
        <ApiProvider key={account.initialProfile.id} client={account.client} queryClient={account.queryClient}>
          {children}
        </ApiProvider>
      ) : (
        <GuestApiProvider>{children}</GuestApiProvider>
      )}
    </SessionContext>
  );
}
