import { useTranslation } from 'react-i18next';

import type { ChecklistEvent } from '@/api/generated/types.gen';
import { RowGroup } from '@/components/ui/card';
import { InlineQueryContent } from '@/components/ui/query-content';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useChecklistHistory } from '@/hooks/library/use-checklist-history';

function EventRow({ event: { field, isSet, dueOn, editor, editedAt } }: { event: ChecklistEvent }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  return (
    <Row
      title={t(`library.events.${field}.${isSet ? 'set' : 'cleared'}`, { date: dueOn && formatDate(dueOn) })}
      subtitle={`${editor?.displayName ?? t('common.formerMember')} · ${formatDate(editedAt, 'dateTime')}`}
    />
  );
}

export function ChecklistHistory({ workspaceId, itemId }: { workspaceId: string; itemId: string }) {
  const { t } = useTranslation();
  const history = useChecklistHistory(workspaceId, itemId);
  return (
    <Section title={t('library.history')}>
      <InlineQueryContent query={history}>
        {({ items }) => (
          <RowGroup>
            {items.map((event) => (
              <EventRow key={event.id} event={event} />
            ))}
            {items.length === 0 && <Row title={t('library.noHistory')} subtitle={t('library.noHistoryHint')} />}
          </RowGroup>
        )}
      </InlineQueryContent>
    </Section>
  );
}
