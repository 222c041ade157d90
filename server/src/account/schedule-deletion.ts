import { In, Not, type EntityManager } from 'typeorm';
import { ConflictError } from '../common/api-error.js';
import { Membership } from '../members/membership.entity.js';
import { Workspace } from '../members/workspace.entity.js';
import { revokeMemberships } from '../ownership/revoke-memberships.js';
import { AVAILABLE_USER } from '../users/available-user.js';
import { User } from '../users/user.entity.js';

export function listOwnerships(manager: EntityManager, userId: string): Promise<Membership[]> {
  return manager.findBy(Membership, { userId, role: 'owner', status: 'active' });
}

/** A member who is suspended or awaiting deletion cannot take ownership, and so does not block the deletion. */
export function listPossibleSuccessors(manager: EntityManager, ownerships: Membership[]): Promise<Membership[]> {
  const workspaceIds = ownerships.map(({ workspaceId }) => workspaceId);
  return manager.find(Membership, {
    where: { workspaceId: In(workspaceIds), role: Not('owner'), status: 'active', user: AVAILABLE_USER },
    relations: { user: true, workspace: { facility: true } },
    order: { workspace: { createdAt: 'ASC' }, role: 'ASC' },
  });
}

/** Hides the user's content, which PurgeService erases later. The caller holds the ownership lock. */
export async function scheduleDeletion(manager: EntityManager, user: User, now: Date): Promise<void> {
  const ownerships = await listOwnerships(manager, user.id);
  const workspaceIds = ownerships.map(({ workspaceId }) => workspaceId);
  // Invites end before the check, under the workspace locks, so that nobody can join after it.
  await manager.find(Workspace, { where: { id: In(workspaceIds) }, lock: { mode: 'for_no_key_update' } });
  await manager.update(Membership, { workspaceId: In(workspaceIds), status: 'invited' }, { status: 'revoked' });
  if ((await listPossibleSuccessors(manager, ownerships)).length > 0) {
    throw new ConflictError('ownership_transfer_required', 'The user owns a workspace with other active members');
  }
  // Otherwise a member who regains the account could use a workspace that the purge then deletes.
  await revokeMemberships(manager, { workspaceId: In(workspaceIds), role: Not('owner') });
  await manager.update(User, { id: user.id }, { deletionRequestedAt: user.deletionRequestedAt ?? now });
}
