import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibraryItem, LibrarySection } from '@/api/generated/types.gen';
import { WorkspaceSwitcher } from '@/components/members/workspace-switcher';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { QueryList } from '@/components/ui/query-list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useUnreadLawWatchIds } from '@/hooks/attention/use-attention-items';
import { useChecklist } from '@/hooks/library/use-checklist';
import { useChecklistEditor } from '@/hooks/library/use-checklist-editor';
import { useChecklistFilter } from '@/hooks/library/use-checklist-filter';
import { useLibrary } from '@/hooks/library/use-library';
import { buildChecklistRows, buildItemRows, buildSearchRows, type LibraryRow } from '@/lib/library-rows';
import { searchLibrary } from '@/lib/library-search';

import { ArticleCard } from './article-card';
import { ChecklistGroupHeading } from './checklist-group-heading';
import { ChecklistOverview } from './checklist-overview';
import { ChecklistRow } from './checklist-row';
import { EnglishContentNote } from './english-content-note';
import { LibraryEmptyState } from './library-empty-state';
import { NoWorkspaceBanner } from './no-workspace-banner';

interface LibraryListProps {
  section: LibrarySection;
  /** When not null, the list shows the matches of every section. */
  searchText: string | null;
  header?: ReactNode;
}

export function LibraryList({ section, searchText, header }: LibraryListProps) {
  const { t } = useTranslation();
  const library = useLibrary();
  const checklist = useChecklist();
  const unreadIds = useUnreadLawWatchIds();
  const { editItem, openSwitcher, switcherProps } = useChecklistEditor(checklist.membership?.workspaceId);
  const items = library.data;
  const deriveState = checklist.data?.deriveState;
  const { filter, selectFilter, isShown } = useChecklistFilter(items, deriveState);
  const isChecklistTab = searchText === null && section === 'checklist';
  const isProgressShown = isChecklistTab || searchText !== null;

  function buildRows(allItems: LibraryItem[]): LibraryRow[] | undefined {
    if (!isProgressShown) return buildItemRows(allItems.filter((item) => item.section === section));
    if (!deriveState) return undefined;
    return searchText === null
      ? buildChecklistRows(allItems, isShown)
      : buildSearchRows(searchLibrary(allItems, searchText));
  }

  function renderRow(row: LibraryRow) {
    if (row.type === 'section') return <Section title={t(`library.sections.${row.section}`)} />;
    if (row.type === 'group') {
      if (!checklist.membership || !deriveState) return <Section title={row.title} />;
      return <ChecklistGroupHeading title={row.title} items={row.items} deriveState={deriveState} />;
    }
    const { item, isFirst, isLast } = row;
    if (item.section !== 'checklist' || !deriveState) {
      return <ArticleCard item={item} isUnread={unreadIds.includes(item.id)} />;
    }
    return <ChecklistRow item={item} isFirst={isFirst} isLast={isLast} onEdit={editItem} deriveState={deriveState} />;
  }

  function renderOverview() {
    if (!isChecklistTab || !items || !deriveState) return null;
    if (!checklist.membership) return <NoWorkspaceBanner onOpenSwitcher={openSwitcher} />;
    return <ChecklistOverview items={items} deriveState={deriveState} filter={filter} onFilterChange={selectFilter} />;
  }

  const rows = items && buildRows(items);
  const error = library.error ?? (isProgressShown ? checklist.error : null);
  return (
    <>
      <QueryList
        query={{ data: rows && { items: rows }, error, refetch: library.refetch }}
        getKey={({ key }) => key}
        renderItem={renderRow}
        isContiguous
        estimatedItemSize={isProgressShown ? 68 : 130}
        header={
          <>
            {header}
            <EnglishContentNote />
            {renderOverview()}
          </>
        }
        emptyState={
          <LibraryEmptyState
            searchText={searchText}
            onClearFilter={filter === 'all' ? undefined : () => selectFilter('all')}
          />
        }
        footer={
          rows && (
            <>
              <Text variant="caption" color="muted" className="mt-2 text-center">
                {t('library.notice')}
              </Text>
              <LastSyncedText syncedAtMs={(isChecklistTab && checklist.syncedAtMs) || library.syncedAtMs} />
            </>
          )
        }
      />
      <WorkspaceSwitcher {...switcherProps} />
    </>
  );
}
