import { useTranslation } from 'react-i18next';

import { DraftEditor } from '@/components/assistant/draft-editor';
import { Banner } from '@/components/ui/banner';
import { getVisibleData, QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useConversation } from '@/hooks/assistant/use-conversations';
import { getEditedDraftKey } from '@/lib/assistant';
import type { RouteProps } from '@/navigation/route-params';

export function DraftEditorScreen({ route: { params } }: RouteProps<'DraftEditor'>) {
  const { t } = useTranslation();
  const query = useConversation(params.conversationId);
  const answer = getVisibleData(query)?.turns.find(({ id }) => id === params.turnId)?.answer;
  if (answer?.draft) {
    const draftKey = getEditedDraftKey(params.conversationId, params.turnId);
    return <DraftEditor key={draftKey} draftKey={draftKey} draft={answer.draft} citations={answer.citations} />;
  }
  return (
    <Screen title={t('assistant.title')}>
      <ScrollContent>
        <QueryContent query={query}>{() => <Banner tone="neutral" message={t('assistant.hidden')} />}</QueryContent>
      </ScrollContent>
    </Screen>
  );
}
