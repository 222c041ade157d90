import { beforeAll, beforeEach } from 'vitest';
import { prepareDatabase } from '../../dev/prepare-database.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { User } from '../../src/users/user.entity.js';
import type { TestUser } from '../factories/users.js';
import { clock, getApp, getDatabaseUrl, getManager, useTestServer } from './test-server.js';

/** The seed's dates are relative to the real time. */
function synchronizeClock(): void {
  clock.setTime(new Date().toISOString());
}

/** Runs the test server on the shipped content and the dev seed, which the tests of the calling file share. */
export function useSeededServer(): void {
  useTestServer({ shouldResetDatabase: false });
  beforeAll(async () => {
    await prepareDatabase(getDatabaseUrl());
    synchronizeClock();
  });
  beforeEach(synchronizeClock);
}

export async function signInSeedAccount({ email }: { email: string }): Promise<TestUser> {
  const user = await getManager().findOneByOrFail(User, { email });
  return { ...user, token: await getApp().get(SessionsService).createSession(getManager(), user.id) };
}

export async function selectIds(sql: string, values: unknown[] = []): Promise<string[]> {
  return (await getManager().query<{ id: string }[]>(sql, values)).map(({ id }) => id);
}
