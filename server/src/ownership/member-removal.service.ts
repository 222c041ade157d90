import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { acquireOwnershipLock } from '../claims/ownership-lock.js';
import { ConflictError, NotFoundError } from '../common/api-error.js';
import { Membership } from '../members/membership.entity.js';
import { lockWorkspaceAs } from '../members/workspace-lock.js';
import { revokeMemberships } from './revoke-memberships.js';

@Injectable()
export class MemberRemovalService {
  constructor(private readonly manager: EntityManager) {}

  removeMember(actor: Membership, membershipId: string): Promise<void> {
    return this.manager.transaction(async (manager) => {
      await acquireOwnershipLock(manager);
      await lockWorkspaceAs(manager, actor);
      const membership = await manager.findOneBy(Membership, { id: membershipId, workspaceId: actor.workspaceId });
      if (!membership) throw new NotFoundError('Membership', membershipId);
      if (membership.role === 'owner' && membership.status === 'active') {
        throw new ConflictError('owner_cannot_leave', 'The owner must transfer ownership first');
      }
      await revokeMemberships(manager, { id: membershipId });
    });
  }
}
