import { z } from 'zod';
import { createPageSchema } from '../common/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { facilitySchema } from '../directory/directory.schemas.js';
import { CLAIM_STATUSES, CLAIMANT_ROLES } from './claim.entity.js';
import type { FacilityRequest } from './facility-request-entity.js';
import { LICENSE_CHECK_STATUSES } from './license-check.entity.js';

const MAX_PHOTO_BASE64_LENGTH = 6_000_000;

export const claimantRoleSchema = z.enum(CLAIMANT_ROLES).meta({ id: 'ClaimantRole' });

export const claimRequestSchema = z
  .object({
    id: idSchema,
    facilityId: idSchema,
    claimantRole: claimantRoleSchema,
    licenseNumber: createTextSchema(20),
    photo: z.string().min(1).max(MAX_PHOTO_BASE64_LENGTH).describe('A JPEG or PNG of up to 25 megapixels, as base64.'),
  })
  .meta({ id: 'ClaimRequest' });

export const licenseCheckRequestSchema = z
  .object({ id: idSchema, facilityId: idSchema, note: z.string().trim().max(500) })
  .meta({ id: 'LicenseCheckRequest' });

const reviewShape = {
  id: idSchema,
  rejectionReason: z.string().nullable(),
  createdAt: timestampSchema,
  reviewedAt: timestampSchema.nullable(),
};

export const ownClaimSchema = z
  .object({ ...reviewShape, status: z.enum(CLAIM_STATUSES).meta({ id: 'ClaimStatus' }) })
  .meta({ id: 'OwnClaim' });

export const ownLicenseCheckSchema = z
  .object({ ...reviewShape, status: z.enum(LICENSE_CHECK_STATUSES) })
  .meta({ id: 'OwnLicenseCheck' });

export const ownClaimPageSchema = createPageSchema(
  ownClaimSchema.extend({ facility: facilitySchema }).meta({ id: 'OwnFacilityClaim' }),
).meta({ id: 'OwnClaimPage' });

export const claimStateSchema = z
  .object({
    facility: facilitySchema,
    owner: z.enum(['nobody', 'caller', 'other']).describe("Who owns the facility's workspace."),
    claim: ownClaimSchema.nullable().describe("The caller's latest claim on the facility."),
    licenseCheck: ownLicenseCheckSchema.nullable().describe("The caller's latest license check of the facility."),
  })
  .meta({ id: 'ClaimState' });

export type ClaimRequest = z.infer<typeof claimRequestSchema>;
export type LicenseCheckRequest = z.infer<typeof licenseCheckRequestSchema>;
export type OwnClaim = z.infer<typeof ownClaimSchema>;
export type OwnLicenseCheck = z.infer<typeof ownLicenseCheckSchema>;
export type OwnClaimPage = z.infer<typeof ownClaimPageSchema>;
export type ClaimState = z.infer<typeof claimStateSchema>;

export function mapReview<Status extends string>(request: FacilityRequest & { status: Status }) {
  const { id, rejectionReason, createdAt, reviewedAt } = request;
  return {
    id,
    status: request.status,
    rejectionReason,
    createdAt: createdAt.toISOString(),
    reviewedAt: reviewedAt?.toISOString() ?? null,
  };
}
