import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LegalParagraph, LegalSection } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useOpenUrl } from '@/hooks/common/use-open-url';
import { useLegalSection } from '@/hooks/sources/use-legal-section';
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

function SectionText({ section }: { section: LegalSection }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const [isWholeSectionShown, setIsWholeSectionShown] = useState(false);
  const paragraphs = isWholeSectionShown ? section.paragraphs : filterExcerptParagraphs(section.paragraphs);
  const isComplete = paragraphs.length === section.paragraphs.length;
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
      {section.isRepealed ? (
        <Banner tone="warning" icon="warning" message={t('sources.repealed')} />
      ) : (
        <Card>
          {paragraphs.map((paragraph) => (
            <ParagraphText key={paragraph.position} paragraph={paragraph} />
          ))}
        </Card>
      )}
      {!isComplete && (
        <Button variant="surface" label={t('sources.showSection')} onPress={() => setIsWholeSectionShown(true)} />
      )}
      <Text variant="caption" color="muted">
        {[...(isComplete ? section.notes : []), t('sources.notice')].join('\n\n')}
      </Text>
    </>
  );
}

export function SourceReaderScreen({ route }: RouteProps<'SourceReader'>) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const query = useLegalSection(route.params.citation);
  const officialUrl = query.data?.officialUrl;
  return (
    <Screen
      title={query.data?.label ?? route.params.citation}
      footer={
        officialUrl && (
          <Button icon="externalLink" label={t('sources.openOfficial')} onPress={() => openUrl(officialUrl)} />
        )
      }
    >
      <ScrollContent>
        <QueryContent query={query} skeleton={<CardsSkeleton cardCount={1} lineCount={10} />}>
          {(section) => <SectionText section={section} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
