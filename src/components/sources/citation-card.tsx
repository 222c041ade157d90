import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Citation } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useOpenCitation } from '@/hooks/sources/use-open-citation';

/** A source quote with its citation, on a card. The quote is plain text, so it shows exactly as the law has it. */
export function CitationCard({ citation, maxLineCount }: { citation: Citation; maxLineCount?: number }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const openCitation = useOpenCitation();
  const { quote, isQuoteTruncated, label, asOf, isSourceChanged } = citation;
  return (
    <Touchable
      role="link"
      onPress={() => openCitation(citation)}
      className="flex-row overflow-hidden rounded-control bg-background"
    >
      <View className="w-1 bg-brand" />
      <View className="flex-1 gap-2 p-3.5">
        {isSourceChanged && <Badge tone="warning" icon="warning" label={t('sources.changed')} className="self-start" />}
        {quote ? (
          <Text variant="detail" numberOfLines={maxLineCount}>
            {isQuoteTruncated ? `${quote}…` : quote}
          </Text>
        ) : null}
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="detail" weight="semibold" color="brand">
              {label}
            </Text>
            <Text variant="caption" color="muted">
              {asOf ? t('sources.asOf', { date: formatDate(asOf, 'long') }) : t('sources.openOfficial')}
            </Text>
          </View>
          <Icon name={asOf ? 'chevronRight' : 'externalLink'} size={20} color="muted" />
        </View>
      </View>
    </Touchable>
  );
}
