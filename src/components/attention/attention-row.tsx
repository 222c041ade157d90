import { memo } from 'react';

import type { AttentionKind } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import type { IconName } from '@/constants/icons';
import { useAttentionActions } from '@/hooks/attention/use-attention-actions';
import type { AttentionEntry } from '@/hooks/attention/use-attention-items';
import { useAttentionText } from '@/hooks/attention/use-attention-text';

const ICONS_BY_KIND: Record<AttentionKind, IconName> = {
  license_date_passed: 'license',
  license_expiry: 'license',
  license_renewal: 'license',
  license_in_review: 'license',
  checklist: 'checklist',
  training: 'training',
  law_watch: 'gavel',
  room_post: 'bed',
};

interface AttentionRowProps {
  item: AttentionEntry;
  isFacilityImplied?: boolean;
}

/** Memoized: Home stays mounted behind the library, where each tick would render its rows. */
export const AttentionRow = memo(function AttentionRow({ item, isFacilityImplied }: AttentionRowProps) {
  const { title, subtitle, badge } = useAttentionText(item, isFacilityImplied);
  const { openTarget } = useAttentionActions(item);
  return (
    <Row
      title={title}
      subtitle={subtitle}
      leading={<IconSquare icon={ICONS_BY_KIND[item.kind]} tone={badge.tone} />}
      trailing={<Badge {...badge} />}
      onPress={openTarget}
    />
  );
});
