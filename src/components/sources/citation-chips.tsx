import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Citation } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useOpenCitation } from '@/hooks/sources/use-open-citation';

import { CitationCard } from './citation-card';

/** Citations that each open their source. Offline, the reader cannot load, so the stored quotes show in full. */
export function CitationChips({ citations }: { citations: Citation[] }) {
  const { t } = useTranslation();
  const openCitation = useOpenCitation();
  const isOnline = useIsOnline();
  if (!isOnline && citations.some(({ quote }) => quote)) {
    return (
      <View className="gap-2">
        {citations.map((citation) => (
          <CitationCard key={citation.citation} citation={citation} />
        ))}
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {citations.map((citation) => (
        <Touchable
          key={citation.citation}
          role="link"
          onPress={() => openCitation(citation)}
          className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded-xl bg-success-tint px-3 py-1"
        >
          <Icon name="book" size={18} color="success" />
          <Text variant="detail" weight="semibold" color="success" className="shrink">
            {citation.label}
          </Text>
        </Touchable>
      ))}
      {citations.some(({ isSourceChanged }) => isSourceChanged) && (
        <Badge tone="warning" icon="warning" label={t('sources.changed')} />
      )}
    </View>
  );
}
