import type { EntityManager } from 'typeorm';
import { ConflictError, InvalidFieldError } from '../common/api-error.js';
import { addToDate } from '../common/calendar-date.js';
import { Facility, SPECIALTIES } from '../directory/facility.entity.js';
import { getLicenseDisplayCode } from '../directory/license-status.js';
import type { LicenseVerification } from './decisions.schemas.js';

const MAX_RENEWAL_EXTENSION = { days: 180 };
/** A license runs for two years, and its renewal can be filed 120 days before it expires. */
const MAX_LICENSE_TERM = { years: 2, days: 120 };

/** Returns null when the license is not active: a verified date would have no effect. */
export function getVerifiableDates(facility: Facility, today: string) {
  if (facility.licenseStatus !== 'active') return null;
  const isRenewal = getLicenseDisplayCode(facility, today) === 'renewal_in_review';
  return { minimumDate: today, maximumDate: addToDate(today, isRenewal ? MAX_RENEWAL_EXTENSION : MAX_LICENSE_TERM) };
}

function assertVerifiableDate(facility: Facility, date: string, today: string): void {
  const dates = getVerifiableDates(facility, today);
  if (!dates) throw new ConflictError('license_not_verifiable', `licenseStatus is ${facility.licenseStatus}`);
  const { minimumDate, maximumDate } = dates;
  if (date < minimumDate || date > maximumDate) {
    const detail = `verifiedLicenseExpires must be from ${minimumDate} to ${maximumDate}`;
    throw new InvalidFieldError('verifiedLicenseExpires', 'invalid', detail);
  }
}

/** Stores the given values and leaves an omitted one as it is. The caller closes ineligible room posts around it. */
export async function saveLicenseVerification(
  manager: EntityManager,
  facility: Facility,
  { verifiedLicenseExpires, verifiedSpecialties }: LicenseVerification,
  today: string,
): Promise<void> {
  if (verifiedLicenseExpires) {
    assertVerifiableDate(facility, verifiedLicenseExpires, today);
    await manager.update(Facility, { id: facility.id }, { verifiedLicenseExpires });
  }
  if (verifiedSpecialties) {
    const distinctSpecialties = SPECIALTIES.filter((specialty) => verifiedSpecialties.includes(specialty));
    await manager.update(Facility, { id: facility.id }, { verifiedSpecialties: distinctSpecialties });
  }
}
