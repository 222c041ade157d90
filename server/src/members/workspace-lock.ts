import type { EntityManager } from 'typeorm';
import { ForbiddenError } from '../common/api-error.js';
import { Membership } from './membership.entity.js';
import { Workspace } from './workspace.entity.js';

/**
 * Serializes changes to the members of `actor`'s workspace until the transaction ends. Throws when `actor` was revoked
 * or changed role after the access guard read it.
 */
export async function lockWorkspaceAs(manager: EntityManager, actor: Membership): Promise<void> {
  await manager.findOne(Workspace, { where: { id: actor.workspaceId }, lock: { mode: 'for_no_key_update' } });
  if (!(await manager.existsBy(Membership, { id: actor.id, role: actor.role, status: 'active' }))) {
    throw new ForbiddenError(`Membership ${actor.id} is no longer active with role ${actor.role}`);
  }
}
