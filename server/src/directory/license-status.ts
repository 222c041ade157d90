import type { Facility, LicenseStatus } from './facility.entity.js';

export const LICENSE_DISPLAY_CODES = [
  'licensed',
  'provisional',
  'conditional',
  'renewal_in_review',
  'date_passed',
  'in_litigation',
  'suspended',
  'inactive',
  'expired',
  'revoked',
  'closed',
  'not_listed',
  'other',
] as const;
export type LicenseDisplayCode = (typeof LICENSE_DISPLAY_CODES)[number];

const AHCA_STATUSES = new Map<string, { licenseStatus: LicenseStatus; displayCode: LicenseDisplayCode }>([
  ['LICENSED', { licenseStatus: 'active', displayCode: 'licensed' }],
  ['PROVISIONAL', { licenseStatus: 'active', displayCode: 'provisional' }],
  ['CONDITIONAL', { licenseStatus: 'active', displayCode: 'conditional' }],
  ['IN REVIEW', { licenseStatus: 'active', displayCode: 'renewal_in_review' }],
  ['IN LITIGATION', { licenseStatus: 'unknown', displayCode: 'in_litigation' }],
  ['PROV LITIGATION', { licenseStatus: 'unknown', displayCode: 'in_litigation' }],
  ['SUSPENDED', { licenseStatus: 'unknown', displayCode: 'suspended' }],
  ['INACTIVE', { licenseStatus: 'unknown', displayCode: 'inactive' }],
  ['EXPIRED', { licenseStatus: 'expired', displayCode: 'expired' }],
  ['REVOKED', { licenseStatus: 'revoked', displayCode: 'revoked' }],
  ['CLOSED', { licenseStatus: 'revoked', displayCode: 'closed' }],
]);

export function getLicenseStatus(ahcaStatus: string): LicenseStatus {
  return AHCA_STATUSES.get(ahcaStatus)?.licenseStatus ?? 'unknown';
}

/** A license stays valid while a timely renewal is in review (s. 408.806(2)(a), F.S.), so its date does not count. */
export function getLicenseDisplayCode(
  facility: Pick<Facility, 'isListed' | 'ahcaStatus' | 'licenseStatus' | 'licenseExpires'>,
  today: string,
): LicenseDisplayCode {
  if (!facility.isListed) return 'not_listed';
  const displayCode = AHCA_STATUSES.get(facility.ahcaStatus)?.displayCode ?? 'other';
  const hasDatePassed = facility.licenseExpires !== null && facility.licenseExpires < today;
  const isActive = facility.licenseStatus === 'active';
  return isActive && hasDatePassed && displayCode !== 'renewal_in_review' ? 'date_passed' : displayCode;
}
