import type { EntityManager } from 'typeorm';
import type { User } from '../users/user.entity.js';
import { Membership } from './membership.entity.js';

export async function activateInvites(manager: EntityManager, user: Pick<User, 'id' | 'email'>): Promise<void> {
  await manager.update(
    Membership,
    { invitedEmail: user.email, status: 'invited' },
    { status: 'active', userId: user.id },
  );
}

export async function hasOnlyStaffInvites(manager: EntityManager, email: string): Promise<boolean> {
  const invites = await manager.findBy(Membership, { invitedEmail: email, status: 'invited' });
  return invites.length > 0 && invites.every((invite) => invite.role === 'staff');
}
