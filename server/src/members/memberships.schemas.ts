import { z } from 'zod';
import { createListSchema, idSchema } from '../common/schemas.js';
import { MEMBER_ROLES } from './membership.entity.js';

export const memberRoleSchema = z.enum(MEMBER_ROLES).meta({ id: 'MemberRole' });

const ownMembershipSchema = z
  .object({
    workspaceId: idSchema,
    role: memberRoleSchema,
    facility: z.object({
      id: idSchema,
      name: z.string(),
      city: z.string(),
      county: z.string(),
      beds: z.int(),
      licenseNumber: z.string(),
    }),
  })
  .meta({ id: 'OwnMembership' });

export const ownMembershipListSchema = createListSchema(ownMembershipSchema).meta({ id: 'OwnMembershipList' });

export type OwnMembershipList = z.infer<typeof ownMembershipListSchema>;
