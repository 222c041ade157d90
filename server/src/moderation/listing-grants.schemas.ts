import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas.js';
import { memberRoleSchema } from '../members/memberships.schemas.js';

const listingGrantSchema = z
  .object({
    id: idSchema.describe('The id of the approved request.'),
    displayName: z.string(),
    email: z.string().nullable().describe('Null unless the caller acts as a moderator.'),
    memberRole: memberRoleSchema.nullable().describe("The grantee's role in the facility's workspace."),
    approvedAt: timestampSchema,
    isOwn: z.boolean(),
    isListingAuthor: z.boolean().describe('The grantee last saved the listing, so a revocation deletes it.'),
    canRevoke: z.boolean(),
  })
  .meta({ id: 'ListingGrant' });

export const listingGrantListSchema = z
  .object({ facilityName: z.string(), items: z.array(listingGrantSchema) })
  .meta({ id: 'ListingGrantList' });

export type ListingGrantList = z.infer<typeof listingGrantListSchema>;
