import type { ChecklistProgress, LibraryItem } from '@/api/generated/types.gen';

export function buildLibraryItem(overrides: Partial<LibraryItem> = {}): LibraryItem {
  return {
    id: 'porch-light',
    section: 'checklist',
    title: 'Test the porch light',
    summary: 'It works.',
    tier: 'member',
    checklistGroup: { id: 'building', title: 'Building' },
    appliesTo: 'Every facility',
    recurrence: null,
    act: null,
    publishedOn: null,
    effectiveOn: null,
    reviewedOn: '2027-01-04',
    content: { body: 'Switch it on.', citations: [] },
    ...overrides,
  };
}

export function buildChecklistProgress(overrides: Partial<ChecklistProgress> = {}): ChecklistProgress {
  return {
    itemId: 'porch-light',
    isTicked: false,
    isNotApplicable: false,
    dueOn: null,
    editor: null,
    editedAt: null,
    ...overrides,
  };
}
