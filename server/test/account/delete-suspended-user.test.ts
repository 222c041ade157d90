import { describe, expect, it } from 'vitest';
import { User } from '../../src/users/user.entity.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility, createMember } from '../factories/workspaces.js';
import { listOwnRoles } from '../members/requests.js';
import { runCli } from '../support/run-cli.js';
import { clock, getManager, runSweep, useTestServer } from '../support/test-server.js';

useTestServer();

async function createSuspendedOwner() {
  const owner = await createUser({ suspendedAt: clock.getNow() });
  const { workspace } = await createClaimedFacility({ name: 'Casa Uno' }, owner);
  return { owner, member: await createMember(workspace, 'manager') };
}

function runDeletion(user: TestUser, ...options: string[]) {
  return runCli('delete-suspended-user', user.email, ...options);
}

/** The command reads the system clock, so the 14 days count from the system time. */
async function isPurgedAfterDelay(user: TestUser): Promise<boolean> {
  clock.setTime(new Date().toISOString());
  clock.advanceTime({ hours: 14 * 24 });
  await runSweep('purge-deleted-accounts');
  clock.resetTime();
  return !(await getManager().existsBy(User, { id: user.id }));
}

describe('delete-suspended-user', () => {
  it('leaves the workspace with the successor when the account is purged', async () => {
    const { owner, member } = await createSuspendedOwner();

    await runDeletion(owner, '--transfer-to', member.email.toUpperCase());

    expect(await isPurgedAfterDelay(owner)).toBe(true);
    expect(await listOwnRoles(member)).toEqual(['owner']);
  });

  it('removes the members of the facilities that it does not transfer', async () => {
    const { owner, member } = await createSuspendedOwner();
    const otherMember = await createMember((await createClaimedFacility({}, owner)).workspace, 'staff');

    await runDeletion(owner, '--transfer-to', member.email, '--remove-members');

    expect([await listOwnRoles(member), await listOwnRoles(otherMember)]).toEqual([['owner'], []]);
  });

  it('lists the members when no option covers their facility', async () => {
    const { owner, member } = await createSuspendedOwner();

    const { exitCode, stderr } = await runDeletion(owner);

    expect([exitCode, stderr]).toEqual([1, expect.stringContaining(`Casa Uno has members: ${member.email} (manager)`)]);
  });

  it('transfers nothing while another facility is not covered', async () => {
    const { owner, member } = await createSuspendedOwner();
    await createMember((await createClaimedFacility({}, owner)).workspace, 'staff');

    const { exitCode } = await runDeletion(owner, '--transfer-to', member.email);

    expect([exitCode, await listOwnRoles(member)]).toEqual([1, ['manager']]);
  });

  it("removes nobody when a successor's address is mistyped", async () => {
    const { owner, member } = await createSuspendedOwner();

    const { exitCode } = await runDeletion(owner, '--transfer-to', 'typo@example.com', '--remove-members');

    expect([exitCode, await listOwnRoles(member)]).toEqual([1, ['manager']]);
  });

  it('refuses an account that is not suspended', async () => {
    const user = await createUser();

    const { exitCode } = await runDeletion(user);

    expect([exitCode, await isPurgedAfterDelay(user)]).toEqual([1, false]);
  });
});
