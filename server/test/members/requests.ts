import { randomUUID } from 'node:crypto';
import type { InviteRequest, MemberList } from '../../src/members/members.schemas.js';
import type { Workspace } from '../../src/members/workspace.entity.js';
import type { TestUser } from '../factories/users.js';
import { createClient } from '../support/test-server.js';

export const INVITEE_EMAIL = 'maria.perez@example.com';

export function sendInvite(actor: TestUser, workspace: Workspace, overrides: Partial<InviteRequest> = {}) {
  return createClient(actor)
    .post(`/workspaces/${workspace.id}/invites`)
    .send({ id: randomUUID(), email: INVITEE_EMAIL, role: 'staff', language: 'en', ...overrides });
}

/** Sends an invite and returns its path. */
export async function createInvite(actor: TestUser, workspace: Workspace, overrides: Partial<InviteRequest> = {}) {
  const id = randomUUID();
  await sendInvite(actor, workspace, { id, ...overrides }).expect(204);
  return `/workspaces/${workspace.id}/invites/${id}`;
}

export async function listMembers(actor: TestUser, workspace: Workspace): Promise<MemberList> {
  const response = await createClient(actor).get(`/workspaces/${workspace.id}/members`).expect(200);
  return response.body as MemberList;
}

export async function revokeMember(owner: TestUser, workspace: Workspace, member: TestUser) {
  const { members } = await listMembers(owner, workspace);
  const membershipId = members.find(({ user }) => user.id === member.id)?.id ?? '';
  return createClient(owner).delete(`/workspaces/${workspace.id}/members/${membershipId}`);
}

export async function listOwnRoles(user: { token: string }): Promise<string[]> {
  const response = await createClient(user).get('/memberships').expect(200);
  return (response.body as { items: { role: string }[] }).items.map(({ role }) => role);
}
