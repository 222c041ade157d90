import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useManagedMemberships } from '@/hooks/members/use-managed-memberships';
import { countDaysUntil } from '@/lib/calendar-date';
import { useLanguage } from '@/providers/language-provider';

import type { AttentionEntry } from './use-attention-items';

/** Words an attention item. Its facility is named when the user manages several, unless the screen implies it. */
export function useAttentionText(
  { kind, title, assigneeName, facility, dueOn, sinceOn }: AttentionEntry,
  isFacilityImplied = false,
) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useDateFormat();
  const hasSeveralFacilities = useManagedMemberships().length > 1;

  function getBadge(): { label: string; tone: Tone } {
    const now = new Date();
    if (kind === 'room_post' && sinceOn) {
      return { label: t('attention.daysOld', { count: -countDaysUntil(sinceOn, now) }), tone: 'neutral' };
    }
    if (!dueOn) return { label: t(kind === 'law_watch' ? 'library.new' : 'attention.inReview'), tone: 'info' };
    const dayCount = countDaysUntil(dueOn, now);
    if (kind === 'license_expiry' || kind === 'license_date_passed') {
      return { label: formatDate(dueOn), tone: dayCount < 0 ? 'danger' : 'warning' };
    }
    if (dayCount < 0) return { label: t('attention.daysLate', { count: -dayCount }), tone: 'danger' };
    return {
      label: dayCount === 0 ? t('common.today') : t('attention.dueBy', { date: formatDate(dueOn) }),
      tone: 'warning',
    };
  }

  const facilityName = hasSeveralFacilities && !isFacilityImplied && facility?.name;
  return {
    title: title?.[language] ?? t(`attention.titles.${kind}`),
    subtitle: [t(`attention.details.${kind}`), assigneeName, facilityName].filter(Boolean).join(' · '),
    badge: getBadge(),
  };
}
