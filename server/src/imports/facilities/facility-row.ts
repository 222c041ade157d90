import { z } from 'zod';
import { formatCityName } from '../../directory/city-name.js';
import { COUNTIES, type County } from '../../directory/counties.js';
import { MAX_BED_COUNT, SPECIALTIES, type Specialty } from '../../directory/facility.entity.js';
import { getLicenseStatus } from '../../directory/license-status.js';
import { buildSearchText } from '../../directory/search-text.js';
import { createCellSchema } from '../spreadsheet/parse-rows.js';
import { normalizeLabel } from '../spreadsheet/read-spreadsheet.js';
import { formatTitleCase } from './title-case.js';

export const FACILITY_HEADERS = {
  name: ['Name', 'Facility Name', 'Provider Name', 'Facility'],
  ahcaFileNumber: ['AHCA Number (File Number)', 'File Number', 'AHCA Number', 'AHCA File Number'],
  licenseNumber: ['License Number', 'License No'],
  ahcaStatus: ['License Status'],
  listedLicenseExpires: ['License Expiration Date', 'License Expiration', 'Expiration Date'],
  facilityType: ['Facility Type', 'Provider Type', 'Type'],
  beds: ['Licensed Beds', 'Beds'],
  street: ['Street Address', 'Street Address Line 1', 'Street Address 1', 'Address'],
  city: ['Street City', 'City'],
  zip: ['Street Zip', 'Street Zip Code', 'Zip', 'Zip Code'],
  county: ['Street County', 'County'],
  phone: ['Phone Number', 'Phone'],
  secondStreetLine: ['Street Address 2', 'Street Address Line 2'],
  effectiveDate: ['License Effective Date'],
  listedSpecialties: ['Specialty Licenses', 'Specialty License'],
};
export type FacilityColumn = keyof typeof FACILITY_HEADERS;
export const OPTIONAL_COLUMNS: FacilityColumn[] = ['secondStreetLine', 'effectiveDate', 'listedSpecialties'];

const COUNTIES_BY_LABEL = new Map<string, County>([
  ...COUNTIES.map((county) => [normalizeLabel(county), county] as const),
  ['dade', 'Miami-Dade'],
]);
const SPECIALTY_LABELS: Record<Specialty, string[]> = {
  ecc: ['ecc', 'extendedcongregatecare'],
  lns: ['lns', 'limitednursingservices'],
  lmh: ['lmh', 'limitedmentalhealth'],
  memory_care: ['memorycare', 'memorycareservices'],
};

export function isAssistedLivingType(facilityType: string): boolean {
  return ['assistedlivingfacility', 'alf'].includes(normalizeLabel(facilityType));
}

function parseCounty(cell: string): County | undefined {
  return COUNTIES_BY_LABEL.get(
    normalizeLabel(cell)
      .replace(/^saint/, 'st')
      .replace(/county$/, ''),
  );
}

/** Accepts the thousands separators and the zero decimals that a spreadsheet's number format adds. */
function parseDigits(cell: string): string | undefined {
  return /^(\d{1,12}|\d{1,3}(?:[,. ']\d{3}){1,3})(?:[.,]00?)?$/.exec(cell)?.[1]?.replace(/\D/g, '');
}

function parseBedCount(cell: string): number | undefined {
  const bedCount = Number(/^(\d+)(?:[.,]00?)?$/.exec(cell)?.[1]);
  return bedCount <= MAX_BED_COUNT ? bedCount : undefined;
}

function parseZip(cell: string): string | undefined {
  const [, zip, extension] = /^(\d{5})(?:[- ]?(\d{4})|-|[.,]00?)?$/.exec(cell) ?? [];
  return extension ? `${zip}-${extension}` : zip;
}

function parsePhone(cell: string): string | null | undefined {
  if (!/\d/.test(cell)) return null;
  return /^1?(\d{10})$/.exec(cell.replace(/(?:ext|x)\.? ?\d+$/i, '').replace(/[-+(). ]/g, ''))?.[1];
}

function parseSpecialties(cell: string): Specialty[] | null | undefined {
  const labels = cell
    .split(/[,;|/]/)
    .map(normalizeLabel)
    .filter(Boolean);
  if (labels.length === 0) return null;
  const knownLabels = ['none', ...Object.values(SPECIALTY_LABELS).flat()];
  if (!labels.every((label) => knownLabels.includes(label))) return undefined;
  return SPECIALTIES.filter((specialty) => SPECIALTY_LABELS[specialty].some((label) => labels.includes(label)));
}

function createTextCellSchema(maxLength: number) {
  return z.string().min(1).max(maxLength, `is longer than ${maxLength} characters`);
}

/** Converts a row's cells to the facility columns that an import writes. */
export function createFacilityRowSchema(dateCellSchema: z.ZodType<string | null, string>) {
  const digitsSchema = createCellSchema(parseDigits, 'is not a whole number');
  return z
    .object({
      name: createTextCellSchema(200).transform(formatTitleCase),
      ahcaFileNumber: digitsSchema,
      licenseNumber: digitsSchema,
      ahcaStatus: createTextCellSchema(60).toUpperCase(),
      listedLicenseExpires: dateCellSchema,
      facilityType: z.string().refine(isAssistedLivingType, 'is not Assisted Living Facility'),
      beds: createCellSchema(parseBedCount, `is not a whole number up to ${MAX_BED_COUNT}`),
      street: createTextCellSchema(200),
      secondStreetLine: z.string().max(200, 'is longer than 200 characters').optional(),
      city: createTextCellSchema(60).transform(formatCityName),
      zip: createCellSchema(parseZip, 'is not a ZIP code'),
      county: createCellSchema(parseCounty, 'is not a Florida county'),
      phone: createCellSchema(parsePhone, 'is not a ten-digit number'),
      listedSpecialties: createCellSchema(parseSpecialties, 'is not ECC, LNS, LMH, Memory Care or None').optional(),
    })
    .transform(({ facilityType: _facilityType, street, secondStreetLine, ...facility }) => ({
      ...facility,
      street: formatTitleCase(secondStreetLine ? `${street}, ${secondStreetLine}` : street),
      licenseStatus: getLicenseStatus(facility.ahcaStatus),
      searchText: buildSearchText(facility),
    }));
}

export type ListedFacility = z.infer<ReturnType<typeof createFacilityRowSchema>>;
