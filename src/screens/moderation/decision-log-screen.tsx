import { useTranslation } from 'react-i18next';

import { DecisionCard } from '@/components/moderation/decision-card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { useDecisions } from '@/hooks/moderation/use-decisions';

export function DecisionLogScreen() {
  const { t } = useTranslation();
  const query = useDecisions();
  return (
    <Screen title={t('moderation.log.title')}>
      <QueryList
        query={query}
        getKey={(decision) => decision.id}
        renderItem={(decision) => <DecisionCard decision={decision} />}
        emptyState={
          <EmptyState
            illustration="checklist"
            title={t('moderation.log.emptyTitle')}
            message={t('moderation.log.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
