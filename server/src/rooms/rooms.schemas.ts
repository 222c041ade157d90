import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { calendarDateSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { countySchema } from '../directory/counties.js';
import { facilitySchema } from '../directory/directory.schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';
import { ROOM_POST_STATUSES, ROOM_TYPES } from './room-post.entity.js';

const MAX_MONTHLY_RATE = 50_000;

const roomTypeSchema = z.enum(ROOM_TYPES).meta({ id: 'RoomType' });

const roomTermsShape = {
  roomType: roomTypeSchema,
  count: z.int().min(1).max(50),
  monthlyRate: z.int().min(0).max(MAX_MONTHLY_RATE).describe('Whole dollars per resident; 0 means "Call for rate".'),
  availableFrom: calendarDateSchema.describe('At most 365 days ahead.'),
  notes: z.string().trim().max(500),
};

export const roomTermsSchema = z.object(roomTermsShape).meta({ id: 'RoomTerms' });

export const createRoomPostRequestSchema = z
  .object({ id: idSchema, facilityId: idSchema, ...roomTermsShape })
  .meta({ id: 'CreateRoomPostRequest' });

export const roomPostSchema = z
  .object({
    id: idSchema,
    facility: facilitySchema,
    author: publicUserSchema,
    ...roomTermsShape,
    status: z.enum(ROOM_POST_STATUSES),
    isHidden: z.boolean().describe('A moderator has hidden the post. Only its author still sees it.'),
    updatedAt: timestampSchema.describe('The last edit or "Still available".'),
  })
  .meta({ id: 'RoomPost' });

export const roomPostPageSchema = createPageSchema(roomPostSchema).meta({ id: 'RoomPostPage' });

export const roomBoardQuerySchema = pageQuerySchema.extend({
  county: countySchema.optional(),
  roomType: roomTypeSchema.optional(),
  maxRate: z.coerce.number().int().min(1).max(MAX_MONTHLY_RATE).optional().describe('Excludes posts without a rate.'),
});

const ineligibilityReasonSchema = z
  .enum(['claim_pending', 'renewal_in_review', 'date_passed', 'license_expired', 'license_inactive'])
  .meta({ id: 'RoomIneligibilityReason' });

const facilityEligibilitySchema = z
  .object({ facility: facilitySchema, reason: ineligibilityReasonSchema.nullable().describe('Null when eligible.') })
  .meta({ id: 'FacilityRoomEligibility' });

export const roomEligibilitySchema = z
  .object({
    items: z.array(facilityEligibilitySchema).describe('One per pending or confirmed claim; empty without a claim.'),
    today: calendarDateSchema,
    maxAvailableFrom: calendarDateSchema,
  })
  .meta({ id: 'RoomEligibility' });

export type RoomTerms = z.infer<typeof roomTermsSchema>;
export type CreateRoomPostRequest = z.infer<typeof createRoomPostRequestSchema>;
export type RoomPostResponse = z.infer<typeof roomPostSchema>;
export type RoomPostPage = z.infer<typeof roomPostPageSchema>;
export type RoomBoardQuery = z.infer<typeof roomBoardQuerySchema>;
export type IneligibilityReason = z.infer<typeof ineligibilityReasonSchema>;
export type RoomEligibility = z.infer<typeof roomEligibilitySchema>;
