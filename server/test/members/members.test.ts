import { describe, expect, it } from 'vitest';
import { Membership } from '../../src/members/membership.entity.js';
import { createUser } from '../factories/users.js';
import { createClaimedFacility, createMember } from '../factories/workspaces.js';
import { createClient, getManager, useTestServer } from '../support/test-server.js';
import { createInvite, INVITEE_EMAIL, listMembers, listOwnRoles, revokeMember } from './requests.js';

useTestServer();

describe('the member list', () => {
  it('orders members by role and then name', async () => {
    const { owner, workspace } = await createClaimedFacility();
    await createMember(workspace, 'staff', { displayName: 'Bea' });
    await createMember(workspace, 'staff', { displayName: 'Ada' });
    await createMember(workspace, 'manager', { displayName: 'Cleo' });

    const { members } = await listMembers(owner, workspace);

    expect(members.map(({ user }) => user.displayName)).toEqual(['Test Owner', 'Cleo', 'Ada', 'Bea']);
  });

  it('has an address only for a pending invite, and no name for it', async () => {
    const { owner, workspace } = await createClaimedFacility();
    await createMember(workspace, 'staff');
    await createUser({ email: INVITEE_EMAIL, displayName: 'Maria Perez' });
    await createInvite(owner, workspace);

    const json = JSON.stringify(await listMembers(owner, workspace));

    expect(json.match(/[^"]+@[^"]+/g)).toEqual([INVITEE_EMAIL]);
    expect(json).not.toContain('Maria Perez');
  });
});

describe('ending a membership', () => {
  it('refuses a revoked member on the very next request', async () => {
    const { owner, workspace } = await createClaimedFacility();
    const manager = await createMember(workspace, 'manager');
    await listMembers(manager, workspace);

    await revokeMember(owner, workspace, manager);
    const response = await createClient(manager).get(`/workspaces/${workspace.id}/members`);

    expect(response.status).toBe(403);
  });

  it("does not revoke another workspace's member", async () => {
    const { owner, workspace } = await createClaimedFacility();
    const otherStaff = await createMember((await createClaimedFacility()).workspace, 'staff');
    const { id } = await getManager().findOneByOrFail(Membership, { userId: otherStaff.id });

    const response = await createClient(owner).delete(`/workspaces/${workspace.id}/members/${id}`);

    expect(response.status).toBe(404);
  });

  it('lets a staff member leave', async () => {
    const { workspace } = await createClaimedFacility();
    const staff = await createMember(workspace, 'staff');

    await createClient(staff).delete(`/workspaces/${workspace.id}/own-membership`).expect(204);

    expect(await listOwnRoles(staff)).toEqual([]);
  });

  it('keeps the owner from leaving', async () => {
    const { owner, workspace } = await createClaimedFacility();

    const response = await createClient(owner).delete(`/workspaces/${workspace.id}/own-membership`);

    expect(response.body).toMatchObject({ status: 409, code: 'owner_cannot_leave' });
  });
});
