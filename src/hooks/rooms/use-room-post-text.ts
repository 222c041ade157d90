import { useTranslation } from 'react-i18next';

import type { RoomPost } from '@/api/generated/types.gen';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { countDaysUntil } from '@/lib/calendar-date';
import { formatDollars, formatPhone } from '@/lib/format-number';

/** The wording of a post, for its card and for sharing. */
export function useRoomPostText({ facility, roomType, count, monthlyRate, availableFrom, notes }: RoomPost) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const isAvailableNow = countDaysUntil(availableFrom, new Date()) <= 0;
  const title = t(`rooms.roomCounts.${roomType}`, { count });
  const rate = monthlyRate > 0 ? formatDollars(monthlyRate) : t('rooms.callForRate');
  const availability = isAvailableNow
    ? t('rooms.availableNow')
    : t('rooms.availableOn', { date: formatDate(availableFrom) });
  const location = `${facility.name} · ${facility.city}`;
  const licenseNotice = t('common.licenseNotice', { licenseNumber: facility.licenseNumber });
  const shareLines = [
    `${title} · ${availability}`,
    monthlyRate > 0 ? `${rate} ${t('rooms.perMonth')}` : rate,
    location,
    notes,
    facility.phone && formatPhone(facility.phone),
    t('rooms.subtitle'),
    licenseNotice,
  ];
  return {
    isAvailableNow,
    title,
    rate,
    availability,
    location,
    licenseNotice,
    sharedText: shareLines.filter(Boolean).join('\n'),
  };
}
