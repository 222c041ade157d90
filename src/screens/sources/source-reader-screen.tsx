import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LegalParagraph, LegalSection } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { getVisibleData } from '@/components/ui/query-content';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useOpenUrl } from '@/hooks/common/use-open-url';
import { useLegalSection } from '@/hooks/sources/use-legal-section';
import { joinClassNames } from '@/lib/class-names';
import { filterExcerptParagraphs } from '@/lib/legal-excerpt';
import type { RouteProps } from '@/navigation/route-params';

const INDENT = 10;

function ParagraphText({ paragraph: { label, text, depth, isCited } }: { paragraph: LegalParagraph }) {
  return (
    <View className={isCited ? '-mx-2 border-s-4 border-brand bg-success-tint py-1.5 pe-2 ps-1' : 'py-1.5'}>
      <Text selectable style={{ marginStart: Math.max(0, depth - 1) * INDENT }}>
        {label ? <Text weight="bold">{label} </Text> : null}
        {text}
      </Text>
    </View>
  );
}

function SectionHeading({ section }: { section: LegalSection }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  return (
    <>
      <View className="gap-1">
        <Text variant="subtitle" role="heading">
          {section.title}
        </Text>
        <Text variant="caption" color="muted">
          {t('sources.asOf', { date: formatDate(section.asOf, 'long') })}
        </Text>
      </View>
      {section.isRepealed && <Banner tone="warning" icon="warning" message={t('sources.repealed')} />}
    </>
  );
}

export function SourceReaderScreen({ route }: RouteProps<'SourceReader'>) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [isWholeSectionShown, setIsWholeSectionShown] = useState(false);
  const query = useLegalSection(route.params.citation);
  const section = getVisibleData(query);
  const officialUrl = section?.officialUrl;
  const allParagraphs = section?.paragraphs ?? [];
  const paragraphs = isWholeSectionShown ? allParagraphs : filterExcerptParagraphs(allParagraphs);
  const isComplete = paragraphs.length === allParagraphs.length;

  function renderParagraph(paragraph: LegalParagraph) {
    const isFirst = paragraph === paragraphs[0];
    const isLast = paragraph === paragraphs.at(-1);
    return (
      <CardSlice
        isFirst={isFirst}
        isLast={isLast}
        className={joinClassNames('px-4', isFirst && 'pt-4', isLast && 'pb-4')}
      >
        <ParagraphText paragraph={paragraph} />
      </CardSlice>
    );
  }

  return (
    <Screen
      title={section?.label ?? route.params.citation}
      footer={
        officialUrl && (
          <Button icon="externalLink" label={t('sources.openOfficial')} onPress={() => openUrl(officialUrl)} />
        )
      }
    >
      <QueryList
        query={{ data: section && { items: paragraphs }, error: query.error, refetch: query.refetch }}
        getKey={({ position }) => String(position)}
        renderItem={renderParagraph}
        isContiguous
        estimatedItemSize={60}
        skeleton={<CardsSkeleton cardCount={1} lineCount={10} />}
        header={section && <SectionHeading section={section} />}
        footer={
          section && (
            <>
              {!isComplete && (
                <Button
                  variant="surface"
                  label={t('sources.showSection')}
                  onPress={() => setIsWholeSectionShown(true)}
                />
              )}
              <Text variant="caption" color="muted">
                {[...(isComplete ? section.notes : []), t('sources.notice')].join('\n\n')}
              </Text>
            </>
          )
        }
      />
    </Screen>
  );
}
