import { randomUUID } from 'node:crypto';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { User } from '../../src/users/user.entity.js';
import { clock, getApp, getManager } from '../support/test-server.js';

export type TestUser = User & { token: string };

/** Creates an account with a session. */
export async function createUser(overrides: Partial<User> = {}): Promise<TestUser> {
  const manager = getManager();
  const values = {
    email: `${randomUUID()}@example.com`,
    displayName: 'Test User',
    mode: 'owner' as const,
    createdAt: clock.getNow(),
  };
  const user = await manager.save(manager.create(User, { ...values, ...overrides }));
  return { ...user, token: await getApp().get(SessionsService).createSession(manager, user.id) };
}

export function createModerator(): Promise<TestUser> {
  return createUser({ role: 'moderator', displayName: 'Test Moderator' });
}
