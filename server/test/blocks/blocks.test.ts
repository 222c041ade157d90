import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { BlockedUserPage } from '../../src/blocks/blocks.schemas.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClient, useTestServer } from '../support/test-server.js';

useTestServer();

async function createBlock() {
  const blocker = await createUser();
  const blocked = await createUser({ displayName: 'Blocked User' });
  await createClient(blocker).put(`/blocks/${blocked.id}`).expect(204);
  return { blocker, blocked };
}

async function listBlockedIds(blocker: TestUser): Promise<string[]> {
  const response = await createClient(blocker).get('/blocks').expect(200);
  return (response.body as BlockedUserPage).items.map(({ id }) => id);
}

describe('blocks', () => {
  it('lists a user once after a repeated block', async () => {
    const { blocker, blocked } = await createBlock();

    await createClient(blocker).put(`/blocks/${blocked.id}`).expect(204);

    const response = await createClient(blocker).get('/blocks');
    expect(response.body).toMatchObject({ items: [{ id: blocked.id, displayName: 'Blocked User' }] });
  });

  it('does not list the block for the blocked user', async () => {
    const { blocked } = await createBlock();

    const response = await createClient(blocked).get('/blocks');

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  it('stays in effect when the blocked user sends an unblock', async () => {
    const { blocker, blocked } = await createBlock();

    await createClient(blocked).delete(`/blocks/${blocker.id}`).expect(204);

    expect(await listBlockedIds(blocker)).toEqual([blocked.id]);
  });

  it('ends when the blocker unblocks', async () => {
    const { blocker, blocked } = await createBlock();

    await createClient(blocker).delete(`/blocks/${blocked.id}`).expect(204);

    expect(await listBlockedIds(blocker)).toEqual([]);
  });

  it("refuses a block of the caller's own account", async () => {
    const user = await createUser();

    const response = await createClient(user).put(`/blocks/${user.id}`);

    expect(response.body).toMatchObject({ status: 409, code: 'own_account' });
  });

  it('returns 404 for an unknown user', async () => {
    const response = await createClient(await createUser()).put(`/blocks/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});
