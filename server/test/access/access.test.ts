import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createModerator, createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility, createMember, revokeMembership } from '../factories/workspaces.js';
import { OPERATIONS } from '../support/openapi-operations.js';
import { createClient, useTestServer } from '../support/test-server.js';
import { ACTORS, ALLOWED_ACTORS, type Actor } from './allowed-actors.js';

useTestServer({ shouldResetDatabase: false });

async function createActors() {
  const { owner, workspace } = await createClaimedFacility();
  const revokedMember = await createMember(workspace, 'manager');
  await revokeMembership(workspace, revokedMember);
  const users: Record<Actor, TestUser | undefined> = {
    guest: undefined,
    unrelatedUser: await createUser(),
    staff: await createMember(workspace, 'staff'),
    manager: await createMember(workspace, 'manager'),
    owner,
    otherOwner: (await createClaimedFacility()).owner,
    revokedMember,
    moderator: await createModerator(),
    aiEligibleUser: await createUser({ aiEligible: true }),
  };
  return { users, workspace };
}

function classifyStatus(status: number): string | number {
  return status === 401 || status === 403 || status >= 500 ? status : 'allowed';
}

function getExpectedOutcome(operationId: string, actor: Actor): string | number {
  if (ALLOWED_ACTORS[operationId]?.includes(actor)) return 'allowed';
  return actor === 'guest' ? 401 : 403;
}

describe('route access', () => {
  it('has an expectation for exactly the operations of the OpenAPI file', () => {
    expect(Object.keys(ALLOWED_ACTORS).toSorted()).toEqual(OPERATIONS.map(({ operationId }) => operationId).toSorted());
  });

  it.each(OPERATIONS)('$method $path admits only the expected actors', async ({ operationId, method, path }) => {
    const { users, workspace } = await createActors();
    const url = path.replace('{workspaceId}', workspace.id).replace(/\{\w+\}/g, randomUUID());

    const outcomes = [];
    for (const actor of ACTORS) {
      const response = await createClient(users[actor])[method](url);
      outcomes.push([actor, classifyStatus(response.status)]);
    }

    expect(outcomes).toEqual(ACTORS.map((actor) => [actor, getExpectedOutcome(operationId, actor)]));
  });
});
