import { buildLicenseExpiresSql, type Facility } from './facility.entity.js';

const PROPERTY_SQL = {
  id: 'facility.id',
  name: 'facility.name',
  street: 'facility.street',
  city: 'facility.city',
  county: 'facility.county',
  zip: 'facility.zip',
  phone: 'facility.phone',
  beds: 'facility.beds',
  licenseNumber: 'facility.license_number',
  licenseStatus: 'facility.license_status',
  ahcaStatus: 'facility.ahca_status',
  licenseExpires: buildLicenseExpiresSql('facility'),
  listedSpecialties: 'facility.listed_specialties',
  verifiedSpecialties: 'facility.verified_specialties',
  isListed: 'facility.is_listed',
  listAsOf: 'facility.list_as_of',
} satisfies Partial<Record<keyof Facility, string>>;

/** The properties of a facility that its response is made from. */
export type FacilityJson = Pick<Facility, keyof typeof PROPERTY_SQL>;

/** SQL for the FacilityJson of the joined row `facility`. */
export const FACILITY_JSON_SQL = `json_build_object(${Object.entries(PROPERTY_SQL)
  .map(([property, sql]) => `'${property}', ${sql}`)
  .join(', ')})`;
