import { randomUUID } from 'node:crypto';
import { Facility } from '../../src/directory/facility.entity.js';
import { buildSearchText } from '../../src/directory/search-text.js';
import { getManager } from '../support/test-server.js';

export function createFacility(overrides: Partial<Facility> = {}): Promise<Facility> {
  const facility = getManager().create(Facility, {
    ahcaFileNumber: randomUUID(),
    name: 'Test Facility',
    street: '1 Test St',
    city: 'Hialeah',
    county: 'Miami-Dade',
    zip: '33012',
    phone: '3055550100',
    beds: 6,
    licenseNumber: '90001',
    ahcaStatus: 'LICENSED',
    licenseStatus: 'active',
    listedLicenseExpires: '2028-06-30',
    listAsOf: '2027-01-04',
    ...overrides,
  });
  facility.searchText = buildSearchText(facility);
  return getManager().save(facility);
}
