import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RoomTermsSchema, RoomTypeSchema } from '@/api/generated/schemas.gen';
import type { RoomEligibility, RoomPost } from '@/api/generated/types.gen';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useSelectedMembership } from '@/hooks/members/use-selected-membership';
import { formatNumber } from '@/lib/format-number';
import { parseDollars } from '@/lib/parse-dollars';

import { listEligibleFacilities } from './use-room-eligibility';

const LIMITS = RoomTermsSchema.properties;

/** The editor's form. It starts from `initialPost`, or else from the selected or only eligible facility. */
export function useRoomPostForm(eligibility: RoomEligibility, initialPost: RoomPost | undefined) {
  const { t } = useTranslation();
  const selectedFacilityId = useSelectedMembership()?.facility.id;
  const facilities = listEligibleFacilities(eligibility);
  const defaultFacility =
    facilities.length === 1 ? facilities[0] : facilities.find(({ id }) => id === selectedFacilityId);

  const schema = z.object({
    facilityId: z.string().min(1),
    roomType: z.enum(RoomTypeSchema.enum),
    count: z
      .string()
      .trim()
      .regex(/^\d{1,9}$/, t('rooms.invalidCount', LIMITS.count))
      .transform(Number)
      .pipe(z.number().min(LIMITS.count.minimum).max(LIMITS.count.maximum)),
    monthlyRate: z
      .string()
      .transform(parseDollars)
      .pipe(z.number(t('rooms.invalidRate')).max(LIMITS.monthlyRate.maximum)),
    availableFrom: z.string().refine((date) => date <= eligibility.maxAvailableFrom, t('problems.date_too_late')),
    notes: z.string().trim().max(LIMITS.notes.maxLength),
  });

  return useSchemaForm(schema, {
    facilityId: (initialPost?.facility ?? defaultFacility)?.id ?? '',
    roomType: initialPost?.roomType ?? 'private',
    count: String(initialPost?.count ?? 1),
    monthlyRate: initialPost ? formatNumber(initialPost.monthlyRate) : '',
    availableFrom:
      initialPost && initialPost.availableFrom > eligibility.today ? initialPost.availableFrom : eligibility.today,
    notes: initialPost?.notes ?? '',
  });
}
