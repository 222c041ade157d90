import { z } from 'zod';
import { createPageSchema } from '../common/pagination.js';
import { calendarDateSchema, createTextSchema, emailSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { specialtySchema } from '../directory/directory.schemas.js';
import { SPECIALTIES } from '../directory/facility.entity.js';
import { ACCOUNT_ACTIONS, DECISION_ACTIONS } from './decision.entity.js';
import { reportTargetTypeSchema } from './report-submission.schemas.js';

export const requestKindSchema = z.enum(['claim', 'license_check', 'listing_request']).meta({ id: 'RequestKind' });
export const reportActionSchema = z.enum(['dismiss', 'hide', 'suspend']).meta({ id: 'ReportAction' });

const verificationShape = {
  verifiedLicenseExpires: calendarDateSchema.optional().describe("Within the case's verifiableDates."),
  verifiedSpecialties: z.array(specialtySchema).max(SPECIALTIES.length).optional().describe('Empty means none.'),
};

export const claimConfirmationSchema = z
  .object({
    verifiedLicenseExpires: verificationShape.verifiedLicenseExpires,
    replacedOwnerId: idSchema.optional().describe('Required when someone else owns the facility.'),
  })
  .meta({ id: 'ClaimConfirmation' });

export const licenseVerificationSchema = z
  .object(verificationShape)
  .refine((values) => values.verifiedLicenseExpires ?? values.verifiedSpecialties, {
    path: ['verifiedLicenseExpires'],
    error: 'verifiedLicenseExpires or verifiedSpecialties is required',
  })
  .meta({ id: 'LicenseVerification' });

export const rejectionSchema = z
  .object({ kind: requestKindSchema, requestId: idSchema, reason: createTextSchema(500) })
  .meta({ id: 'Rejection' });

export const reportResolutionSchema = z.object({ action: reportActionSchema }).meta({ id: 'ReportResolution' });

export const accountLookupSchema = z.object({ email: emailSchema }).meta({ id: 'AccountLookup' });

export const accountDecisionSchema = z
  .object({ action: z.enum(ACCOUNT_ACTIONS).meta({ id: 'AccountAction' }) })
  .meta({ id: 'AccountDecision' });

const nameSchema = z.string().nullable();

export const decisionPageSchema = createPageSchema(
  z
    .object({
      id: idSchema,
      action: z.enum(DECISION_ACTIONS).meta({ id: 'DecisionAction' }),
      moderatorName: nameSchema,
      subjectName: nameSchema.describe('Null after a purge, and for content that no user wrote.'),
      facilityName: nameSchema,
      targetType: reportTargetTypeSchema.nullable(),
      rejectionReason: z.string().nullable(),
      verifiedLicenseExpires: calendarDateSchema.nullable(),
      createdAt: timestampSchema,
    })
    .meta({ id: 'Decision' }),
).meta({ id: 'DecisionPage' });

export type ClaimConfirmation = z.infer<typeof claimConfirmationSchema>;
export type LicenseVerification = z.infer<typeof licenseVerificationSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type ReportAction = z.infer<typeof reportActionSchema>;
export type ReportResolution = z.infer<typeof reportResolutionSchema>;
export type AccountLookup = z.infer<typeof accountLookupSchema>;
export type AccountDecision = z.infer<typeof accountDecisionSchema>;
export type DecisionPage = z.infer<typeof decisionPageSchema>;
