import { z } from 'zod';
import { claimantRoleSchema } from '../claims/claims.schemas.js';
import type { FacilityRequest } from '../claims/facility-request-entity.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { calendarDateSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { facilitySchema } from '../directory/directory.schemas.js';
import { memberRoleSchema } from '../members/memberships.schemas.js';
import type { User } from '../users/user.entity.js';
import { reportActionSchema, requestKindSchema } from './decisions.schemas.js';
import { reportReasonSchema, reportTargetTypeSchema } from './report-submission.schemas.js';

const caseKindSchema = z.enum([...requestKindSchema.options, 'report']).meta({ id: 'CaseKind' });

export const caseQuerySchema = pageQuerySchema.extend({ kind: caseKindSchema });

export const casePageSchema = createPageSchema(
  z
    .object({
      id: idSchema.describe("The id of the case's oldest submission."),
      facilityName: z.string().nullable(),
      userName: z.string().nullable().describe('The requester, or the author of reported content.'),
      targetType: reportTargetTypeSchema.nullable(),
      reason: reportReasonSchema.nullable(),
      submissionCount: z.int().describe('Competing claims, and reports of one target, form one case.'),
      createdAt: timestampSchema,
    })
    .meta({ id: 'CaseSummary' }),
).meta({ id: 'CasePage' });

export const caseCountsSchema = z
  .object({ claim: z.int(), license_check: z.int(), listing_request: z.int(), report: z.int() })
  .meta({ id: 'CaseCounts', description: 'Each count stops at 100.' });

const accountSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    email: z.string(),
    aiEligible: z.boolean(),
    isSuspended: z.boolean(),
    isAwaitingDeletion: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ModeratedAccount' });

export const accountLookupResultSchema = z
  .object({ account: accountSchema.nullable() })
  .meta({ id: 'AccountLookupResult' });

const isOwnCaseSchema = z.boolean().describe('The caller is a party to the case and cannot decide it.');
const facilityCaseShape = { facility: facilitySchema, isOwnCase: isOwnCaseSchema };
const submissionShape = { id: idSchema, user: accountSchema, createdAt: timestampSchema };
const verifiableDatesSchema = z
  .object({ minimumDate: calendarDateSchema, maximumDate: calendarDateSchema })
  .meta({ id: 'VerifiableDates' })
  .nullable();

export const claimCaseSchema = z
  .object({
    ...facilityCaseShape,
    owner: accountSchema.nullable(),
    verifiableDates: verifiableDatesSchema,
    claims: z.array(
      z
        .object({
          ...submissionShape,
          claimantRole: claimantRoleSchema,
          licenseNumber: z.string(),
          isLicenseNumberMatch: z.boolean(),
        })
        .meta({ id: 'PendingClaim' }),
    ),
  })
  .meta({ id: 'ClaimCase' });

export const proofPhotoSchema = z.object({ base64: z.string().describe('A JPEG.') }).meta({ id: 'ProofPhoto' });

export const licenseCheckCaseSchema = z
  .object({ ...facilityCaseShape, ...submissionShape, note: z.string(), verifiableDates: verifiableDatesSchema })
  .meta({ id: 'LicenseCheckCase' });

export const listingRequestCaseSchema = z
  .object({
    ...facilityCaseShape,
    ...submissionShape,
    note: z.string(),
    memberRole: memberRoleSchema.nullable().describe("The requester's role in the facility's workspace."),
    hasRevokedRequest: z.boolean().describe('An earlier request of the requester for this facility was revoked.'),
  })
  .meta({ id: 'ListingRequestCase' });

export const reportCaseSchema = z
  .object({
    targetType: reportTargetTypeSchema,
    author: accountSchema.nullable(),
    actions: z.array(reportActionSchema),
    isOwnCase: isOwnCaseSchema,
    reportCount: z.int(),
    reports: z
      .array(
        z.object({
          id: idSchema,
          reporterName: z.string(),
          reason: reportReasonSchema,
          contentCopy: z.string(),
          createdAt: timestampSchema,
        }),
      )
      .describe('The oldest 30 open reports of the target. Empty when the caller is its author.'),
  })
  .meta({ id: 'ReportCase' });

export type CaseKind = z.infer<typeof caseKindSchema>;
export type CaseQuery = z.infer<typeof caseQuerySchema>;
export type CasePage = z.infer<typeof casePageSchema>;
export type CaseCounts = z.infer<typeof caseCountsSchema>;
export type AccountLookupResult = z.infer<typeof accountLookupResultSchema>;
export type ClaimCase = z.infer<typeof claimCaseSchema>;
export type ProofPhotoResponse = z.infer<typeof proofPhotoSchema>;
export type LicenseCheckCase = z.infer<typeof licenseCheckCaseSchema>;
export type ListingRequestCase = z.infer<typeof listingRequestCaseSchema>;
export type ReportCase = z.infer<typeof reportCaseSchema>;

export function mapAccount(user: User): z.infer<typeof accountSchema> {
  return {
    id: user.id,
    displayName: user.displayName,
    email: user.email,
    aiEligible: user.aiEligible,
    isSuspended: user.suspendedAt !== null,
    isAwaitingDeletion: user.deletionRequestedAt !== null,
    createdAt: user.createdAt.toISOString(),
  };
}

export function mapSubmission({ id, user, createdAt }: FacilityRequest) {
  return { id, user: mapAccount(user), createdAt: createdAt.toISOString() };
}
