import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Decision, DecisionAction } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useAppearance } from '@/providers/appearance-provider';

const ICONS_BY_ACTION: Record<DecisionAction, { icon: IconName; tone: Tone }> = {
  claim_confirmed: { icon: 'facility', tone: 'success' },
  owner_replaced: { icon: 'swap', tone: 'warning' },
  claim_rejected: { icon: 'close', tone: 'danger' },
  license_verified: { icon: 'license', tone: 'success' },
  license_check_rejected: { icon: 'close', tone: 'danger' },
  listing_approved: { icon: 'edit', tone: 'success' },
  listing_rejected: { icon: 'close', tone: 'danger' },
  listing_revoked: { icon: 'lock', tone: 'warning' },
  report_dismissed: { icon: 'flag', tone: 'neutral' },
  content_hidden: { icon: 'flag', tone: 'warning' },
  account_suspended: { icon: 'block', tone: 'danger' },
  account_reinstated: { icon: 'person', tone: 'success' },
  ai_enabled: { icon: 'assistant', tone: 'info' },
  ai_disabled: { icon: 'assistant', tone: 'neutral' },
};

export function DecisionCard({ decision }: { decision: Decision }) {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const { formatDate } = useDateFormat();
  const { action, subjectName, facilityName, targetType, rejectionReason, verifiedLicenseExpires } = decision;
  const deletedAccount = t('moderation.log.deletedAccount');
  const hasAuthor = targetType !== 'question' && targetType !== 'assistant_answer';
  const subjects = [
    targetType && t(`moderation.targets.${targetType}`),
    hasAuthor && (subjectName ?? deletedAccount),
    facilityName,
  ];
  const lines = [
    subjects.filter(Boolean).join(' · '),
    rejectionReason && t('claims.reason', { reason: rejectionReason }),
    verifiedLicenseExpires && t('moderation.log.verifiedUntil', { date: formatDate(verifiedLicenseExpires, 'medium') }),
  ];
  return (
    <Card className="flex-row gap-3">
      {!isLargeText && <IconSquare {...ICONS_BY_ACTION[action]} />}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{t(`moderation.log.actions.${action}`)}</Text>
        <Text variant="detail">{lines.filter(Boolean).join('\n')}</Text>
        <Text variant="caption" color="muted">
          {t('moderation.log.byLine', {
            name: decision.moderatorName ?? deletedAccount,
            time: formatDate(decision.createdAt, 'dateTime'),
          })}
        </Text>
      </View>
    </Card>
  );
}
