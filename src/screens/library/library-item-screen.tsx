import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ChecklistChange, LibraryItem } from '@/api/generated/types.gen';
import { ChecklistHistory } from '@/components/library/checklist-history';
import { ChecklistSettings } from '@/components/library/checklist-settings';
import { EnglishContentNote } from '@/components/library/english-content-note';
import { ItemActions } from '@/components/library/item-actions';
import { ItemGuidance } from '@/components/library/item-guidance';
import { ItemHeading } from '@/components/library/item-heading';
import { NoWorkspaceBanner } from '@/components/library/no-workspace-banner';
import { WorkspaceSwitcher } from '@/components/members/workspace-switcher';
import { EmptyState } from '@/components/ui/empty-state';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { InlineQueryContent, QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useQueuedEdits } from '@/hooks/common/use-edit-queue';
import { useChecklist } from '@/hooks/library/use-checklist';
import { useChecklistEditor } from '@/hooks/library/use-checklist-editor';
import { useLibrary } from '@/hooks/library/use-library';
import { useMarkLawWatchRead } from '@/hooks/library/use-mark-law-watch-read';
import type { RouteProps } from '@/navigation/route-params';

function ItemScreen({ item, syncedAtMs }: { item: LibraryItem; syncedAtMs: number }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const checklist = useChecklist();
  const edits = useQueuedEdits('checklist');
  const isTrackable = item.section === 'checklist' && item.content !== null;
  const membership = isTrackable ? checklist.membership : null;
  const { editItem, openSwitcher, switcherProps } = useChecklistEditor(membership?.workspaceId);
  const state = isTrackable ? checklist.data?.deriveState(item, edits) : undefined;
  const applyChange = (change: ChecklistChange) => editItem(item, change);
  useMarkLawWatchRead(item.id);

  return (
    <Screen
      title={item.checklistGroup?.title ?? t(`library.sections.${item.section}`)}
      subtitle={membership?.facility.name}
      footer={
        item.content && (
          <ItemActions item={item} state={state} facilityId={membership?.facility.id} onChange={applyChange} />
        )
      }
    >
      <ScrollContent>
        <EnglishContentNote />
        <ItemHeading item={item} />
        {isTrackable && !membership && <NoWorkspaceBanner onOpenSwitcher={openSwitcher} />}
        {membership && (
          <InlineQueryContent query={checklist}>
            {({ deriveState }) => (
              <ChecklistSettings item={item} state={deriveState(item, edits)} onChange={applyChange} />
            )}
          </InlineQueryContent>
        )}
        <ItemGuidance item={item} />
        {membership && <ChecklistHistory workspaceId={membership.workspaceId} itemId={item.id} />}
        {item.content && (
          <Text variant="caption" color="muted" className="text-center">
            {`${t('library.reviewedOn', { date: formatDate(item.reviewedOn, 'long') })} ${t('library.notice')}`}
          </Text>
        )}
        <LastSyncedText syncedAtMs={syncedAtMs} />
      </ScrollContent>
      <WorkspaceSwitcher {...switcherProps} />
    </Screen>
  );
}

export function LibraryItemScreen({ route }: RouteProps<'LibraryItem'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = useLibrary();
  const item = library.data?.find(({ id }) => id === route.params.itemId);
  if (item) return <ItemScreen item={item} syncedAtMs={library.syncedAtMs} />;
  return (
    <Screen title={t('library.title')}>
      <ScrollContent>
        <QueryContent query={library} skeleton={<CardsSkeleton cardCount={2} lineCount={5} />}>
          {() => (
            <EmptyState
              illustration="search"
              title={t('common.failureTitles.not_found')}
              message={t('library.retired')}
              action={{
                label: t('attention.openLibrary'),
                onPress: () => navigation.navigate('Library', undefined, { pop: true }),
              }}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
