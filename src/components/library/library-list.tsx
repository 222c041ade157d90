import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistChange, LibraryItem, LibrarySection } from '@/api/generated/types.gen';
import { WorkspaceSwitcher } from '@/components/members/workspace-switcher';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { QueryList } from '@/components/ui/query-list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useUnreadLawWatchIds } from '@/hooks/attention/use-attention-items';
import { useChecklist } from '@/hooks/library/use-checklist';
import { useChecklistEditor } from '@/hooks/library/use-checklist-editor';
import { useLibrary } from '@/hooks/library/use-library';
import { summarizeChecklist } from '@/lib/checklist-state';
import {
  buildChecklistRows,
  buildItemRows,
  buildSearchRows,
  isMatchingFilter,
  type ChecklistFilter,
  type LibraryRow,
} from '@/lib/library-rows';
import { searchLibrary } from '@/lib/library-search';

import { ArticleCard } from './article-card';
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
  // An item that was ticked under a filter stays in the list, so that a wrong tap can be undone.
  const [{ filter, editedIds }, setView] = useState({ filter: 'all' as ChecklistFilter, editedIds: [] as string[] });
  const getState = checklist.data?.getState;
  const isChecklistTab = searchText === null && section === 'checklist';
  const isProgressShown = isChecklistTab || searchText !== null;

  const editAndKeepItem = useCallback(
    (item: LibraryItem, change: ChecklistChange) => {
      setView((view) => ({ ...view, editedIds: [...view.editedIds, item.id] }));
      editItem(item, change);
    },
    [editItem],
  );

  function selectFilter(nextFilter: ChecklistFilter) {
    setView({ filter: nextFilter, editedIds: [] });
  }

  function buildRows(items: LibraryItem[]): LibraryRow[] | undefined {
    if (!isProgressShown) return buildItemRows(items.filter((item) => item.section === section));
    if (!getState) return undefined;
    if (searchText !== null) return buildSearchRows(searchLibrary(items, searchText));
    return buildChecklistRows(items, getState, (item) => {
      if (filter === 'all' || editedIds.includes(item.id)) return true;
      return item.content !== null && isMatchingFilter(getState(item).status, filter);
    });
  }

  function renderRow(row: LibraryRow) {
    if (row.type === 'section') return <Section title={t(`library.sections.${row.section}`)} />;
    if (row.type === 'group') {
      const hasCount = checklist.membership !== null && row.summary.totalCount > 0;
      return <Section title={row.title} detail={hasCount ? t('library.groupCount', { ...row.summary }) : undefined} />;
    }
    const { item, isFirst, isLast } = row;
    if (item.section !== 'checklist' || !getState)
      return <ArticleCard item={item} isUnread={unreadIds.includes(item.id)} />;
    return <ChecklistRow item={item} isFirst={isFirst} isLast={isLast} onEdit={editAndKeepItem} {...getState(item)} />;
  }

  const rows = library.data && buildRows(library.data);
  const summary = isChecklistTab && library.data && getState && summarizeChecklist(library.data, getState);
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
            {summary && checklist.membership && (
              <ChecklistOverview summary={summary} filter={filter} onFilterChange={selectFilter} />
            )}
            {summary && !checklist.membership && <NoWorkspaceBanner onOpenSwitcher={openSwitcher} />}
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
