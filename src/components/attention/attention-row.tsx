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

export function AttentionRow({ item }: { item: AttentionEntry }) {
  const { title, subtitle, badge } = useAttentionText(item);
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
}
