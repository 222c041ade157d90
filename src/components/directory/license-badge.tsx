import { useTranslation } from 'react-i18next';

import type { Facility, LicenseDisplayCode } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/constants/theme';

const TONES: Record<LicenseDisplayCode, Tone> = {
  licensed: 'success',
  provisional: 'info',
  conditional: 'warning',
  renewal_in_review: 'warning',
  date_passed: 'warning',
  in_litigation: 'warning',
  suspended: 'danger',
  inactive: 'neutral',
  expired: 'danger',
  revoked: 'danger',
  closed: 'danger',
  not_listed: 'neutral',
  other: 'neutral',
};

export function LicenseBadge({ facility }: { facility: Pick<Facility, 'licenseDisplayCode' | 'ahcaStatus'> }) {
  const { t } = useTranslation();
  const { licenseDisplayCode, ahcaStatus } = facility;
  return (
    <Badge
      tone={TONES[licenseDisplayCode]}
      label={t(`directory.licenseStatuses.${licenseDisplayCode}`, { status: ahcaStatus.toLowerCase() })}
    />
  );
}
