import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Citation } from '@/api/generated/types.gen';
import { CitationCard } from '@/components/sources/citation-card';
import { CitationChips } from '@/components/sources/citation-chips';
import { Text } from '@/components/ui/text';

const MAX_QUOTE_LINE_COUNT = 7;

/** Quotes the first `quoteCount` citations and links the rest. */
export function AnswerSources({ citations, quoteCount }: { citations: Citation[]; quoteCount: number }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text variant="caption" weight="semibold" color="muted">
        {t('sources.source', { count: citations.length })}
      </Text>
      {citations.slice(0, quoteCount).map((citation) => (
        <CitationCard key={citation.citation} citation={citation} maxLineCount={MAX_QUOTE_LINE_COUNT} />
      ))}
      {citations.length > quoteCount && <CitationChips citations={citations.slice(quoteCount)} />}
    </View>
  );
}
