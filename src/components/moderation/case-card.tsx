import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CaseKind, CaseSummary } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconSquare } from '@/components/ui/icon-square';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useAppearance } from '@/providers/appearance-provider';

const CASE_KINDS = {
  claim: { icon: 'facility', tone: 'success', screen: 'ClaimCase' },
  license_check: { icon: 'license', tone: 'info', screen: 'LicenseCheckCase' },
  listing_request: { icon: 'edit', tone: 'violet', screen: 'ListingRequestCase' },
  report: { icon: 'flag', tone: 'danger', screen: 'ReportCase' },
} as const;

export function CaseCard({ kind, summary }: { kind: CaseKind; summary: CaseSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  const { formatAge } = useDateFormat();
  const { id, facilityName, userName, targetType, reason, submissionCount, createdAt } = summary;
  const { icon, tone, screen } = CASE_KINDS[kind];
  const details = [targetType && t(`moderation.targets.${targetType}`), userName, formatAge(createdAt)];
  return (
    <Card onPress={() => navigation.navigate(screen, { caseId: id })} className="flex-row items-center gap-3">
      {!isLargeText && <IconSquare icon={icon} tone={tone} />}
      <View className="flex-1 items-start">
        <Text variant="label">{reason ? t(`safety.reasons.${reason}`) : facilityName}</Text>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {submissionCount > 1 && (
          <Badge
            tone="warning"
            className="mt-1.5"
            label={t(kind === 'claim' ? 'moderation.competingClaims' : 'moderation.reportCount', {
              count: submissionCount,
            })}
          />
        )}
      </View>
      <Icon name="chevronRight" size={20} color="muted" />
    </Card>
  );
}
