import { Injectable } from '@nestjs/common';
import { EntityManager, In } from 'typeorm';
import { INVITABLE_ROLES } from './invitable-roles.js';
import type { MemberList } from './members.schemas.js';
import { Membership } from './membership.entity.js';

@Injectable()
export class MembersService {
  constructor(private readonly manager: EntityManager) {}

  /** Not paged: InvitesService limits the size of a workspace. */
  async listMembers({ workspaceId, role: actorRole }: Membership): Promise<MemberList> {
    const invitableRoles = INVITABLE_ROLES[actorRole];
    const memberships = await this.manager.find(Membership, {
      where: [
        { workspaceId, status: 'active' },
        { workspaceId, status: 'invited', role: In(invitableRoles) },
      ],
      relations: { user: true },
      order: { role: 'ASC', user: { displayName: 'ASC' }, invitedEmail: 'ASC' },
    });
    return {
      members: memberships.flatMap(({ id, user, role }) => (user ? [{ id, user, role }] : [])),
      invites: memberships.flatMap(({ id, status, invitedEmail, role, resentAt, createdAt }) =>
        status === 'invited' && invitedEmail
          ? [{ id, email: invitedEmail, role, sentAt: (resentAt ?? createdAt).toISOString() }]
          : [],
      ),
      invitableRoles,
    };
  }
}
