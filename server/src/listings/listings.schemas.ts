import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { LISTING_ACCESS_STATUSES } from './listing-access-request.entity.js';
import { LISTING_LANGUAGES, PAYMENT_TYPES } from './listing.entity.js';

/** A host name and no credentials, which could disguise the host: `https://state.example@other.example`. */
const WEBSITE_PATTERN = /^https:\/\/([A-Za-z0-9-]+\.)+[A-Za-z][A-Za-z0-9-]+([/?#][!-~]*)?$/;

const listingLanguageSchema = z.enum(LISTING_LANGUAGES).meta({ id: 'ListingLanguage' });
const paymentTypeSchema = z.enum(PAYMENT_TYPES).meta({ id: 'PaymentType' });

export const saveListingRequestSchema = z
  .object({
    description: createTextSchema(1000),
    phone: z
      .string()
      .regex(/^[2-9]\d{9}$/)
      .nullable(),
    website: z.string().max(200).regex(WEBSITE_PATTERN).nullable(),
    languages: z.array(listingLanguageSchema).max(LISTING_LANGUAGES.length),
    paymentTypes: z.array(paymentTypeSchema).max(PAYMENT_TYPES.length),
  })
  .meta({ id: 'SaveListingRequest' });

export const listingSchema = saveListingRequestSchema.extend({ updatedAt: timestampSchema }).meta({ id: 'Listing' });

export const requestListingAccessSchema = z
  .object({ id: idSchema, note: createTextSchema(500) })
  .meta({ id: 'RequestListingAccess' });

export const listingAccessSchema = z
  .object({
    id: idSchema,
    status: z.enum(LISTING_ACCESS_STATUSES),
    rejectionReason: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ListingAccess' });

export const listingStateSchema = z
  .object({
    listing: listingSchema.nullable(),
    access: listingAccessSchema.nullable().describe("The caller's latest request for this facility."),
    canManageGrants: z.boolean().describe("The caller is the facility's owner or a moderator."),
  })
  .meta({ id: 'ListingState' });

export type SaveListingRequest = z.infer<typeof saveListingRequestSchema>;
export type ListingResponse = z.infer<typeof listingSchema>;
export type RequestListingAccess = z.infer<typeof requestListingAccessSchema>;
export type ListingAccess = z.infer<typeof listingAccessSchema>;
export type ListingState = z.infer<typeof listingStateSchema>;
