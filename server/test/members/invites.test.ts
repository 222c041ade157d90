import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_INVITES_PER_DAY, MAX_MEMBER_COUNT, MAX_RESEND_COUNT } from '../../src/members/invites.service.js';
import { Membership } from '../../src/members/membership.entity.js';
import type { Workspace } from '../../src/members/workspace.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createUser } from '../factories/users.js';
import { createClaimedFacility, createMember, revokeMembership } from '../factories/workspaces.js';
import { signInWithCode } from '../support/sign-in.js';
import { clock, createClient, getManager, inbox, useTestServer, waitForJobs } from '../support/test-server.js';
import { createInvite, INVITEE_EMAIL, listMembers, listOwnRoles, sendInvite } from './requests.js';

useTestServer();

async function insertInvites(workspace: Workspace, count: number, status: 'invited' | 'revoked'): Promise<void> {
  const values = { workspaceId: workspace.id, role: 'staff', status, createdAt: clock.getNow() } as const;
  const rows = Array.from({ length: count }, (_, index) => ({ ...values, invitedEmail: `${index}@example.com` }));
  await getManager().insert(Membership, rows);
}

describe('inviting', () => {
  it('treats an address with capitals and spaces as the same person', async () => {
    const { owner, workspace } = await createClaimedFacility();
    await createInvite(owner, workspace, { email: ' Maria.Perez@Example.com ' });
    await signInWithCode(INVITEE_EMAIL);

    const response = await sendInvite(owner, workspace);

    expect(response.body.fieldErrors).toEqual([{ field: 'email', code: 'already_member' }]);
    expect(await getManager().countBy(User, { email: INVITEE_EMAIL })).toBe(1);
    expect(await getManager().findBy(Membership, { role: 'staff' })).toMatchObject([{ status: 'active' }]);
  });

  it('activates the invite of an account that is already signed in', async () => {
    const { owner, workspace } = await createClaimedFacility();
    const invitee = await createUser({ email: INVITEE_EMAIL });

    await createInvite(owner, workspace, { role: 'manager' });

    expect(await listOwnRoles(invitee)).toEqual(['manager']);
  });

  it("refuses the owner's own address", async () => {
    const { owner, workspace } = await createClaimedFacility();

    const response = await sendInvite(owner, workspace, { email: owner.email });

    expect(response.body.fieldErrors).toEqual([{ field: 'email', code: 'already_member' }]);
    expect(await listOwnRoles(owner)).toEqual(['owner']);
  });

  it.each([
    ['staff', 204],
    ['manager', 403],
  ] as const)("answers a manager's invite for role %s with %i", async (role, expectedStatus) => {
    const { workspace } = await createClaimedFacility();

    const response = await sendInvite(await createMember(workspace, 'manager'), workspace, { role });

    expect(response.status).toBe(expectedStatus);
  });

  it('accepts one of several simultaneous invites to an address', async () => {
    const { owner, workspace } = await createClaimedFacility();
    const manager = await createMember(workspace, 'manager');

    const responses = await Promise.all([owner, manager, owner, manager].map((actor) => sendInvite(actor, workspace)));

    expect(responses.map(({ status }) => status).toSorted((left, right) => left - right)).toEqual([204, 422, 422, 422]);
  });

  it("sends one e-mail in the invite's language when the request is retried", async () => {
    const { owner, workspace } = await createClaimedFacility({ name: 'Casa Uno' });
    const request = { id: randomUUID(), language: 'es' } as const;
    await sendInvite(owner, workspace, request).expect(204);

    await sendInvite(owner, workspace, request).expect(204);
    await waitForJobs();

    expect(inbox.listMessages(INVITEE_EMAIL)).toMatchObject([{ subject: 'Le invitaron a unirse a Casa Uno en Sabal' }]);
  });

  it('admits a revoked member through a new invite', async () => {
    const { owner, workspace } = await createClaimedFacility();
    const member = await createMember(workspace, 'manager', { email: INVITEE_EMAIL });
    await revokeMembership(workspace, member);

    await createInvite(owner, workspace);

    expect(await listOwnRoles(member)).toEqual(['staff']);
  });

  it('counts cancelled invites toward the daily limit', async () => {
    const { owner, workspace } = await createClaimedFacility();
    await insertInvites(workspace, MAX_INVITES_PER_DAY, 'revoked');

    const response = await sendInvite(owner, workspace);

    expect(response.body).toMatchObject({ status: 429, code: 'too_many_invites' });
  });

  it('keeps the member limit under simultaneous invites', async () => {
    const { owner, workspace } = await createClaimedFacility();
    await insertInvites(workspace, MAX_MEMBER_COUNT - 2, 'invited');
    clock.advanceTime({ days: 1 });

    const emails = ['first@example.com', 'second@example.com'];
    const responses = await Promise.all(emails.map((email) => sendInvite(owner, workspace, { email })));

    expect(responses.filter(({ ok }) => !ok)).toMatchObject([{ body: { code: 'member_limit_reached' } }]);
  });
});

describe('resending', () => {
  it('sends the e-mail again after ten minutes', async () => {
    const { owner, workspace } = await createClaimedFacility();
    const invitePath = await createInvite(owner, workspace);
    clock.advanceTime({ minutes: 10 });

    await createClient(owner).post(`${invitePath}/resend`).expect(204);
    await waitForJobs();

    expect(inbox.listMessages(INVITEE_EMAIL)).toHaveLength(2);
  });

  it('is refused within ten minutes of the last e-mail', async () => {
    const { owner, workspace } = await createClaimedFacility();
    const invitePath = await createInvite(owner, workspace);
    clock.advanceTime({ minutes: 9 });

    const response = await createClient(owner).post(`${invitePath}/resend`);

    expect(response.body).toMatchObject({ status: 429, code: 'invite_sent_recently' });
  });

  it('is refused after the maximum resend count', async () => {
    const { owner, workspace } = await createClaimedFacility();
    const invitePath = await createInvite(owner, workspace);

    const statuses = [];
    for (let attemptIndex = 0; attemptIndex <= MAX_RESEND_COUNT; attemptIndex++) {
      clock.advanceTime({ hours: 1 });
      statuses.push((await createClient(owner).post(`${invitePath}/resend`)).status);
    }

    expect(statuses).toEqual([204, 204, 204, 204, 204, 409]);
  });
});

describe('cancelling', () => {
  it('is not undone when the invitee signs in', async () => {
    const { owner, workspace } = await createClaimedFacility();
    await createClient(owner)
      .delete(await createInvite(owner, workspace))
      .expect(204);

    const response = await signInWithCode(INVITEE_EMAIL);

    expect(await listOwnRoles(response.body)).toEqual([]);
  });

  it('does not remove a member who has accepted', async () => {
    const { owner, workspace } = await createClaimedFacility();
    const invitePath = await createInvite(owner, workspace);
    await signInWithCode(INVITEE_EMAIL);

    const response = await createClient(owner).delete(invitePath);

    expect(response.body).toMatchObject({ status: 409, code: 'invite_not_pending' });
  });

  it("hides a manager invite from the facility's managers", async () => {
    const { owner, workspace } = await createClaimedFacility();
    const manager = await createMember(workspace, 'manager');
    const invitePath = await createInvite(owner, workspace, { role: 'manager' });

    const response = await createClient(manager).delete(invitePath);

    expect(response.status).toBe(404);
    expect((await listMembers(manager, workspace)).invites).toEqual([]);
  });
});
