import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OwnClaim, OwnLicenseCheck } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';

const BADGES_BY_STATUS = {
  pending: { tone: 'warning', icon: 'clock' },
  confirmed: { tone: 'success', icon: 'checkCircle' },
  verified: { tone: 'success', icon: 'checkCircle' },
  rejected: { tone: 'danger', icon: 'error' },
  revoked: { tone: 'neutral', icon: 'block' },
} as const;

/** The status of a claim or license check, what it means, and the moderator's reason for a rejection. */
export function ReviewStatus({ review }: { review: OwnClaim | OwnLicenseCheck }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { status, rejectionReason, createdAt } = review;
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...BADGES_BY_STATUS[status]} label={t(`claims.statuses.${status}`)} />
        <Text variant="caption" color="muted">
          {t('claims.sentOn', { date: formatDate(createdAt) })}
        </Text>
      </View>
      {status === 'rejected' ? (
        <Banner tone="danger" message={t('claims.reason', { reason: rejectionReason })} />
      ) : (
        <Text variant="detail" color="muted">
          {t(`claims.statusMessages.${status}`)}
        </Text>
      )}
    </View>
  );
}
