import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibraryItem } from '@/api/generated/types.gen';
import { CitationCard } from '@/components/sources/citation-card';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FormattedText } from '@/components/ui/formatted-text';
import { Section } from '@/components/ui/section';

/** An item's guidance and source quotes, or what unlocks them. Memoized, so that a tick does not parse it again. */
export const ItemGuidance = memo(function ItemGuidance({ item: { content, tier } }: { item: LibraryItem }) {
  const { t } = useTranslation();
  if (!content) {
    const message = t(tier === 'premium' ? 'library.unlockPremium' : 'library.unlockMember');
    return <EmptyState illustration="locked" title={t('common.locked')} message={message} />;
  }
  const { body, citations } = content;
  return (
    <>
      {citations.some(({ isSourceChanged }) => isSourceChanged) && (
        <Banner tone="warning" icon="warning" message={t('library.sourceChanged')} />
      )}
      <Card>
        <FormattedText markdown={body} />
      </Card>
      <Section title={t('sources.source', { count: citations.length })}>
        <Card className="gap-2.5">
          {citations.map((citation) => (
            <CitationCard key={citation.citation} citation={citation} />
          ))}
        </Card>
      </Section>
    </>
  );
});
