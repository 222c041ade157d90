import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { useAttentionActions } from '@/hooks/attention/use-attention-actions';
import type { AttentionEntry } from '@/hooks/attention/use-attention-items';
import { useAttentionText } from '@/hooks/attention/use-attention-text';

import { AttentionRow } from './attention-row';

export function AttentionCard({ item }: { item: AttentionEntry }) {
  const { t } = useTranslation();
  const { title } = useAttentionText(item);
  const { openReminder } = useAttentionActions(item);
  return (
    <RowGroup>
      <AttentionRow item={item} />
      <Button
        variant="link"
        size="small"
        icon="alarm"
        label={t('library.remindMe')}
        accessibilityLabel={`${t('library.remindMe')}: ${title}`}
        onPress={() => openReminder(title)}
      />
    </RowGroup>
  );
}
