import type { DownloadedFacility } from '@/api/generated/types.gen';

export function buildDownloadedFacility(overrides: Partial<DownloadedFacility> = {}): DownloadedFacility {
  return {
    id: 'facility-1',
    name: 'Test Home',
    street: '1 Test St',
    city: 'Hialeah',
    county: 'Miami-Dade',
    zip: '33012',
    phone: '3055550100',
    beds: 6,
    licenseNumber: '90001',
    licenseStatus: 'active',
    licenseDisplayCode: 'licensed',
    ahcaStatus: 'LICENSED',
    licenseExpires: '2099-06-30',
    specialties: null,
    listAsOf: '2027-01-04',
    searchText: 'test home / hialeah / miami dade 33012 90001',
    ...overrides,
  };
}
