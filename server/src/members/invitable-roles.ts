import type { InvitableRole } from './members.schemas.js';
import type { MemberRole } from './membership.entity.js';

/** The roles whose invites each role may create, see, resend and cancel. */
export const INVITABLE_ROLES: Record<MemberRole, InvitableRole[]> = {
  owner: ['staff', 'manager'],
  manager: ['staff'],
  staff: [],
};
