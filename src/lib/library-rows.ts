import type { LibraryItem, LibrarySection } from '@/api/generated/types.gen';

import type { ChecklistStatus } from './checklist-state';

export const LIBRARY_SECTIONS: LibrarySection[] = ['survey', 'checklist', 'lawwatch'];
export const CHECKLIST_FILTERS = ['all', 'to_do', 'overdue', 'not_applicable'] as const;
export type ChecklistFilter = (typeof CHECKLIST_FILTERS)[number];

export type LibraryRow = { key: string } & (
  | { type: 'section'; section: LibrarySection }
  | { type: 'group'; title: string; items: LibraryItem[] }
  | { type: 'item'; item: LibraryItem; isFirst: boolean; isLast: boolean }
);

export function isMatchingFilter(status: ChecklistStatus, filter: ChecklistFilter): boolean {
  return filter === status || (filter === 'to_do' && status === 'overdue');
}

export function buildItemRows(items: LibraryItem[]): LibraryRow[] {
  return items.map((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

/** A group's heading counts all of its items, also those that `isShown` hides. */
export function buildChecklistRows(items: LibraryItem[], isShown: (item: LibraryItem) => boolean): LibraryRow[] {
  const titlesById = new Map(items.flatMap(({ checklistGroup: group }) => (group ? [[group.id, group.title]] : [])));
  return [...titlesById].flatMap(([groupId, title]): LibraryRow[] => {
    const groupItems = items.filter(({ checklistGroup }) => checklistGroup?.id === groupId);
    const itemRows = buildItemRows(groupItems.filter(isShown));
    if (itemRows.length === 0) return [];
    return [{ type: 'group', key: `group:${groupId}`, title, items: groupItems }, ...itemRows];
  });
}

/** Groups `matches` by section. The section of the best match comes first. */
export function buildSearchRows(matches: LibraryItem[]): LibraryRow[] {
  return [...new Set(matches.map(({ section }) => section))].flatMap((section): LibraryRow[] => [
    { type: 'section', key: `section:${section}`, section },
    ...buildItemRows(matches.filter((item) => item.section === section)),
  ]);
}
