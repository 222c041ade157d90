import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import type { User } from '../users/user.entity.js';
import { Membership } from './membership.entity.js';
import type { OwnMembershipList } from './memberships.schemas.js';
import { activateInvites } from './pending-invites.js';

@Injectable()
export class MembershipsService {
  constructor(private readonly manager: EntityManager) {}

  /** Also activates the invites that arrived after `user` signed in. */
  async listOwnMemberships(user: User): Promise<OwnMembershipList> {
    await activateInvites(this.manager, user);
    const memberships = await this.manager.find(Membership, {
      where: { userId: user.id, status: 'active' },
      relations: { workspace: { facility: true } },
      order: { createdAt: 'ASC', id: 'ASC' },
    });
    return {
      items: memberships.map(({ workspaceId, role, workspace }) => ({
        workspaceId,
        role,
        facility: workspace.facility,
      })),
    };
  }
}
