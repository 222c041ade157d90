import { useTranslation } from 'react-i18next';

import type { MemberRole } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';

export function MemberRoleBadge({ memberRole }: { memberRole: MemberRole | null }) {
  const { t } = useTranslation();
  return memberRole ? (
    <Badge tone="success" label={t(`common.roles.${memberRole}`)} />
  ) : (
    <Badge tone="warning" label={t('moderation.notMember')} />
  );
}
