import { describe, expect, it } from 'vitest';
import { Membership } from '../../src/members/membership.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createRoomPost } from '../factories/rooms.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility, createMember } from '../factories/workspaces.js';
import { createInvite, listMembers } from '../members/requests.js';
import { signInWithCode } from '../support/sign-in.js';
import {
  clock,
  createClient,
  getManager,
  inbox,
  runSweep,
  useTestServer,
  waitForJobs,
} from '../support/test-server.js';

useTestServer();

function requestDeletion(user: TestUser) {
  return createClient(user).post('/account/deletion');
}

async function isPurged(user: TestUser): Promise<boolean> {
  await runSweep('purge-deleted-accounts');
  return !(await getManager().existsBy(User, { id: user.id }));
}

describe('requesting deletion', () => {
  it('asks an owner with other members to transfer ownership first', async () => {
    const { owner, workspace } = await createClaimedFacility();
    await createMember(workspace, 'staff');

    const response = await requestDeletion(owner);

    expect(response.body).toMatchObject({ status: 409, code: 'ownership_transfer_required' });
  });

  it('names each facility that needs a transfer once', async () => {
    const { owner, workspace } = await createClaimedFacility({ name: 'Shared Home' });
    await createClaimedFacility({ name: 'Solo Home' }, owner);
    await createMember(workspace, 'staff');
    await createMember(workspace, 'manager');

    const response = await createClient(owner).get('/account/deletion');

    expect(response.body.items).toEqual([{ workspaceId: workspace.id, facilityName: 'Shared Home' }]);
  });

  it('cancels pending invites instead of being blocked by them', async () => {
    const { owner, workspace } = await createClaimedFacility();
    const invite = { workspaceId: workspace.id, invitedEmail: 'invited@example.com' };
    await getManager().insert(Membership, { ...invite, role: 'staff', status: 'invited', createdAt: clock.getNow() });

    await requestDeletion(owner).expect(204);

    expect(await getManager().findOneBy(Membership, invite)).toMatchObject({ status: 'revoked' });
  });

  it.each(['suspendedAt', 'deletionRequestedAt'])('revokes a member with %s set, who cannot take over', async (key) => {
    const { owner, workspace } = await createClaimedFacility();
    const member = await createMember(workspace, 'manager', { [key]: clock.getNow() });

    await requestDeletion(owner).expect(204);

    expect(await getManager().findBy(Membership, { userId: member.id })).toMatchObject([{ status: 'revoked' }]);
  });

  it('keeps the pending invites when it is refused', async () => {
    const { owner, workspace } = await createClaimedFacility();
    await createMember(workspace, 'staff');
    await createInvite(owner, workspace);

    await requestDeletion(owner).expect(409);

    expect((await listMembers(owner, workspace)).invites).toHaveLength(1);
  });

  it('revokes the session', async () => {
    const user = await createUser();

    await requestDeletion(user);

    expect((await createClient(user).get('/profile')).status).toBe(401);
  });

  it("hides the user's room posts at once", async () => {
    const claimedFacility = await createClaimedFacility();
    await createRoomPost(claimedFacility);

    await requestDeletion(claimedFacility.owner);

    expect((await createClient(await createUser()).get('/room-posts')).body.items).toEqual([]);
  });

  it('confirms by e-mail', async () => {
    const user = await createUser();

    await requestDeletion(user);
    await waitForJobs();

    expect(inbox.listMessages(user.email)).toMatchObject([{ subject: 'Your Sabal account will be deleted' }]);
  });
});

describe('an account awaiting deletion', () => {
  it('can sign in but not use the app', async () => {
    const user = await createUser({ deletionRequestedAt: clock.getNow() });
    const { body: session } = await signInWithCode(user.email);

    const response = await createClient(session).get('/memberships');

    expect(response.body).toMatchObject({ status: 403, code: 'deletion_pending' });
  });

  it('is kept until day 14', async () => {
    const user = await createUser({ deletionRequestedAt: clock.getNow() });
    clock.advanceTime({ days: 13, hours: 23 });

    expect(await isPurged(user)).toBe(false);
  });

  it('is purged on day 14', async () => {
    const user = await createUser({ deletionRequestedAt: clock.getNow() });
    clock.advanceTime({ days: 14 });

    expect(await isPurged(user)).toBe(true);
  });

  it('is kept once the user cancels', async () => {
    const user = await createUser({ deletionRequestedAt: clock.getNow() });
    await createClient(user).delete('/account/deletion');
    clock.advanceTime({ days: 14 });

    expect(await isPurged(user)).toBe(false);
  });
});
