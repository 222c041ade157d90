import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { calendarDateSchema, createListSchema, createQueryArraySchema, idSchema } from '../common/schemas.js';
import { countySchema } from './counties.js';
import type { FacilityJson } from './facility-json.js';
import { LICENSE_STATUSES, MAX_BED_COUNT, SPECIALTIES } from './facility.entity.js';
import { getLicenseDisplayCode, LICENSE_DISPLAY_CODES } from './license-status.js';

export const specialtySchema = z.enum(SPECIALTIES).meta({ id: 'Specialty' });
const specialtyFilterSchema = z.enum([...SPECIALTIES, 'not_recorded']).meta({ id: 'SpecialtyFilter' });

export const facilitySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    street: z.string(),
    city: z.string(),
    county: z.string(),
    zip: z.string(),
    phone: z.string().nullable().describe('Ten digits.'),
    beds: z.int(),
    licenseNumber: z.string(),
    licenseStatus: z.enum(LICENSE_STATUSES).meta({ id: 'LicenseStatus' }),
    licenseDisplayCode: z.enum(LICENSE_DISPLAY_CODES).meta({ id: 'LicenseDisplayCode' }),
    ahcaStatus: z.string().describe("AHCA's own text, shown when licenseDisplayCode is `other`."),
    licenseExpires: calendarDateSchema.nullable(),
    specialties: z.array(specialtySchema).nullable().describe('Null means not recorded; an empty array means none.'),
    listAsOf: calendarDateSchema,
  })
  .meta({ id: 'Facility' });

const bedCountSchema = z.coerce.number().int().min(0).max(MAX_BED_COUNT);

export const facilitySearchQuerySchema = pageQuerySchema.extend({
  query: z.string().trim().max(100).optional(),
  county: countySchema.optional(),
  minBeds: bedCountSchema.optional(),
  maxBeds: bedCountSchema.optional(),
  specialty: createQueryArraySchema(specialtyFilterSchema, specialtyFilterSchema.options.length)
    .optional()
    .describe('Facilities that have every named specialty. `not_recorded` adds those without a record.'),
});

const listAsOfSchema = calendarDateSchema.nullable().describe('The date of the state list; null before any import.');

export const facilitySearchResultSchema = createPageSchema(facilitySchema)
  .extend({
    totalCount: z.int(),
    listAsOf: listAsOfSchema,
    isApproximate: z.boolean().describe('Nothing matched exactly, and the items match with a typo corrected.'),
  })
  .meta({ id: 'FacilitySearchResult' });

export const countyCountListSchema = createListSchema(
  z.object({ county: countySchema, facilityCount: z.int() }).meta({ id: 'CountyCount' }),
).meta({ id: 'CountyCountList' });

export const directoryVersionSchema = z
  .object({ version: z.string(), listAsOf: listAsOfSchema })
  .meta({ id: 'DirectoryVersion' });

export const directoryDownloadPageSchema = createPageSchema(
  facilitySchema.extend({ searchText: z.string() }).meta({ id: 'DownloadedFacility' }),
).meta({ id: 'DirectoryDownloadPage' });

export type FacilityResponse = z.infer<typeof facilitySchema>;
export type FacilitySearchQuery = z.infer<typeof facilitySearchQuerySchema>;
export type FacilitySearchResult = z.infer<typeof facilitySearchResultSchema>;
export type CountyCountList = z.infer<typeof countyCountListSchema>;
export type DirectoryVersion = z.infer<typeof directoryVersionSchema>;
export type DirectoryDownloadPage = z.infer<typeof directoryDownloadPageSchema>;

/** `facility` comes from a query: an entity that `save` returns lacks the virtual column `licenseExpires`. */
export function mapFacility(facility: FacilityJson, today: string): FacilityResponse {
  return {
    id: facility.id,
    name: facility.name,
    street: facility.street,
    city: facility.city,
    county: facility.county,
    zip: facility.zip,
    phone: facility.phone,
    beds: facility.beds,
    licenseNumber: facility.licenseNumber,
    licenseStatus: facility.licenseStatus,
    licenseDisplayCode: getLicenseDisplayCode(facility, today),
    ahcaStatus: facility.ahcaStatus,
    licenseExpires: facility.licenseExpires,
    specialties: facility.verifiedSpecialties ?? facility.listedSpecialties,
    listAsOf: facility.listAsOf,
  };
}
