import { addToDate } from '../common/calendar-date.js';
import type { Facility } from '../directory/facility.entity.js';
import { getLicenseDisplayCode } from '../directory/license-status.js';
import type { AttentionItem } from './attention.schemas.js';

// Section 408.806(2)(a), F.S., takes a renewal application from 120 to 60 days before the license expires.
const RENEWAL_OPENS_DAYS = 120;
const RENEWAL_DUE_DAYS = 60;

export function listLicenseAttention(facility: Facility, today: string): Pick<AttentionItem, 'kind' | 'dueOn'>[] {
  const { licenseExpires, licenseStatus } = facility;
  if (!licenseExpires) return [];
  const isInReview = getLicenseDisplayCode(facility, today) === 'renewal_in_review';
  if (licenseExpires < today) {
    // A license stays valid while its renewal is in review, so nothing is late.
    return [
      isInReview ? { kind: 'license_in_review', dueOn: null } : { kind: 'license_date_passed', dueOn: licenseExpires },
    ];
  }
  const renewalDueOn = addToDate(licenseExpires, { days: -RENEWAL_DUE_DAYS });
  const isRenewalOpen = addToDate(licenseExpires, { days: -RENEWAL_OPENS_DAYS }) <= today;
  const items: Pick<AttentionItem, 'kind' | 'dueOn'>[] = [];
  if (isRenewalOpen && licenseStatus === 'active' && !isInReview) {
    items.push({ kind: 'license_renewal', dueOn: renewalDueOn });
  }
  if (renewalDueOn <= today) items.push({ kind: 'license_expiry', dueOn: licenseExpires });
  return items;
}
