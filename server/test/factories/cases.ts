import { randomUUID } from 'node:crypto';
import { Claim } from '../../src/claims/claim.entity.js';
import { LicenseCheck } from '../../src/claims/license-check.entity.js';
import { ListingAccessRequest } from '../../src/listings/listing-access-request.entity.js';
import { Report } from '../../src/reports/report.entity.js';
import { clock, getManager } from '../support/test-server.js';
import { createUser } from './users.js';

type Row = { id: string };

function buildPendingRequest(user: Row, facility: Row) {
  return { userId: user.id, facilityId: facility.id, status: 'pending' as const, createdAt: clock.getNow() };
}

export function createClaim(user: Row, facility: Row, overrides: Partial<Claim> = {}): Promise<Claim> {
  const values = { ...buildPendingRequest(user, facility), claimantRole: 'owner' as const, licenseNumber: '90001' };
  return getManager().save(getManager().create(Claim, { ...values, ...overrides }));
}

export function createLicenseCheck(user: Row, facility: Row): Promise<LicenseCheck> {
  return getManager().save(getManager().create(LicenseCheck, { ...buildPendingRequest(user, facility), note: '' }));
}

export function createListingRequest(user: Row, facility: Row, overrides: Partial<ListingAccessRequest> = {}) {
  const values = { ...buildPendingRequest(user, facility), note: 'I work here.', ...overrides };
  return getManager().save(getManager().create(ListingAccessRequest, values));
}

export function createListingGrant(user: Row, facility: Row) {
  return createListingRequest(user, facility, { status: 'approved', reviewedAt: clock.getNow() });
}

/** Creates an open report from a new reporter. */
export async function createReport(overrides: Partial<Report> = {}): Promise<Report> {
  const reporter = overrides.reporter ?? (await createUser());
  const report = getManager().create(Report, {
    reporter,
    targetType: 'room',
    targetId: randomUUID(),
    reason: 'spam',
    contentCopy: 'Reported text',
    status: 'open',
    createdAt: clock.getNow(),
    ...overrides,
  });
  return getManager().save(report);
}
