import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiFailure } from '@/api/api-failure';
import type { CaseKind } from '@/api/generated/types.gen';
import { CaseCard } from '@/components/moderation/case-card';
import { CaseKindTabs } from '@/components/moderation/case-kind-tabs';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useReviewCases } from '@/hooks/moderation/use-review-cases';

const TOOL_BUTTON_PROPS = { variant: 'surface', size: 'small', className: 'grow' } as const;

export function ReviewQueueScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [kind, setKind] = useState<CaseKind>('claim');
  const query = useReviewCases(kind);
  const header = (
    <>
      <CaseKindTabs value={kind} onChange={setKind} />
      <ButtonRow>
        <Button
          {...TOOL_BUTTON_PROPS}
          icon="search"
          label={t('moderation.account.title')}
          onPress={() => navigation.navigate('AccountLookup')}
        />
        <Button
          {...TOOL_BUTTON_PROPS}
          icon="document"
          label={t('moderation.log.title')}
          onPress={() => navigation.navigate('DecisionLog')}
        />
      </ButtonRow>
      {query.data?.items[0] && <Section title={t('moderation.oldestFirst')} />}
    </>
  );
  return (
    <Screen title={t('moderation.title')} offlineDetail={t('moderation.needsConnection')}>
      <QueryList
        query={query}
        header={getApiFailure(query.error).status !== 403 && header}
        getKey={(summary) => summary.id}
        renderItem={(summary) => <CaseCard kind={kind} summary={summary} />}
        estimatedItemSize={88}
        skeleton={<CardsSkeleton lineCount={0} />}
        emptyState={
          <EmptyState illustration="done" title={t('moderation.emptyTitle')} message={t('moderation.emptyMessage')} />
        }
      />
    </Screen>
  );
}
