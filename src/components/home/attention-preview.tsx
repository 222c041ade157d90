import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AttentionRow } from '@/components/attention/attention-row';
import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { InlineQueryContent } from '@/components/ui/query-content';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useAttentionItems } from '@/hooks/attention/use-attention-items';
import { useManagedMemberships } from '@/hooks/members/use-managed-memberships';
import { useSelectedMembership } from '@/hooks/members/use-selected-membership';

const PREVIEW_COUNT = 5;

/** Someone without a facility sees the section only when it has something in it. */
export function AttentionPreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attention = useAttentionItems();
  const isManaging = useManagedMemberships().length > 0;
  const selectedWorkspaceId = useSelectedMembership()?.workspaceId;
  if (!isManaging && !attention.data?.items.length) return null;
  return (
    <Section
      title={t('attention.title')}
      detail={t('common.seeAll')}
      onDetailPress={() => navigation.navigate('Attention')}
    >
      <InlineQueryContent query={attention}>
        {({ items }) => (
          <RowGroup>
            {items.slice(0, PREVIEW_COUNT).map((item) => (
              <AttentionRow key={item.key} item={item} isFacilityImplied={item.workspaceId === selectedWorkspaceId} />
            ))}
            {items.length === 0 && <Row title={t('attention.emptyTitle')} leading={<IconSquare icon="check" />} />}
          </RowGroup>
        )}
      </InlineQueryContent>
    </Section>
  );
}
