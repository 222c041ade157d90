import { z } from 'zod';
import { emailSchema, idSchema, languageSchema, timestampSchema } from '../common/schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';
import { memberRoleSchema } from './memberships.schemas.js';

const invitableRoleSchema = z.enum(['manager', 'staff']).meta({ id: 'InvitableRole' });

const memberSchema = z
  .object({
    id: idSchema.describe('The id of the membership.'),
    user: publicUserSchema,
    role: memberRoleSchema,
  })
  .meta({ id: 'Member' });

const inviteSchema = z
  .object({ id: idSchema, email: z.string(), role: memberRoleSchema, sentAt: timestampSchema })
  .meta({ id: 'Invite' });

export const memberListSchema = z
  .object({
    members: z.array(memberSchema),
    invites: z.array(inviteSchema).describe('The pending invites for `invitableRoles`.'),
    invitableRoles: z.array(invitableRoleSchema),
  })
  .meta({ id: 'MemberList' });

export const inviteRequestSchema = z
  .object({
    id: idSchema,
    email: emailSchema,
    role: invitableRoleSchema,
    language: languageSchema.describe('The language of the e-mail, unless the address has an account.'),
  })
  .meta({ id: 'InviteRequest' });

export type InvitableRole = z.infer<typeof invitableRoleSchema>;
export type MemberList = z.infer<typeof memberListSchema>;
export type InviteRequest = z.infer<typeof inviteRequestSchema>;
