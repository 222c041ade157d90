import { add } from 'date-fns/add';

import type { ChecklistChange, ChecklistProgress, LibraryItem } from '@/api/generated/types.gen';

import { formatCalendarDate, parseDate } from './calendar-date';

export type ChecklistStatus = 'done' | 'to_do' | 'overdue' | 'not_applicable';

/** Only primitive values, so that a memoized row can take them as props. */
export interface ChecklistState {
  status: ChecklistStatus;
  dueOn: string | null;
  /** Who last ticked, unticked or set "Does not apply". Null for a deleted account, and without `editedAt`. */
  editorName: string | null;
  editedAt: string | null;
  isWaiting: boolean;
}

export interface UnsentEdit {
  change: ChecklistChange;
  editedAt: string;
}

export interface ChecklistSummary {
  doneCount: number;
  overdueCount: number;
  notApplicableCount: number;
  /** Without the items that do not apply. */
  totalCount: number;
}

interface ChecklistStateInput {
  recurrence: LibraryItem['recurrence'];
  progress: ChecklistProgress | undefined;
  /** This item's edits in the phone's queue, oldest first. */
  unsentEdits: UnsentEdit[];
  user: { id: string; label: string };
  today: string;
}

function findLastEdit(edits: UnsentEdit[], field: ChecklistChange['field']): UnsentEdit | undefined {
  return edits.filter(({ change }) => change.field === field).pop();
}

function deriveDueDate({ recurrence, progress, unsentEdits }: ChecklistStateInput): string | null {
  const tickEdit = findLastEdit(unsentEdits, 'done');
  const dueDateEdit = findLastEdit(unsentEdits, 'due_date');
  const isTickLater = tickEdit && (!dueDateEdit || unsentEdits.indexOf(dueDateEdit) < unsentEdits.indexOf(tickEdit));
  if (recurrence && isTickLater && tickEdit.change.value) {
    return formatCalendarDate(add(parseDate(tickEdit.editedAt), { [`${recurrence.unit}s`]: recurrence.count }));
  }
  return dueDateEdit?.change.field === 'due_date' ? dueDateEdit.change.value : (progress?.dueOn ?? null);
}

/** Lays the unsent edits over the server's progress. The tick of a recurring item lapses on its due date. */
export function deriveChecklistState(input: ChecklistStateInput): ChecklistState {
  const { recurrence, progress, unsentEdits, user, today } = input;
  const tickEdit = findLastEdit(unsentEdits, 'done');
  const notApplicableEdit = findLastEdit(unsentEdits, 'not_applicable');
  const isNotApplicable = notApplicableEdit?.change.value ?? progress?.isNotApplicable;
  const dueOn = deriveDueDate(input);
  const hasReopened = recurrence !== null && dueOn !== null && dueOn <= today;
  const isDone = (tickEdit?.change.value ?? progress?.isTicked) && !hasReopened;
  const openStatus = dueOn !== null && dueOn < today ? 'overdue' : 'to_do';
  const applicableStatus = isDone ? 'done' : openStatus;
  const shownEdit = isNotApplicable ? notApplicableEdit : tickEdit;
  const isOwnEdit = shownEdit !== undefined || progress?.editor?.id === user.id;
  return {
    status: isNotApplicable ? 'not_applicable' : applicableStatus,
    dueOn,
    editorName: isOwnEdit ? user.label : (progress?.editor?.displayName ?? null),
    editedAt: shownEdit?.editedAt ?? progress?.editedAt ?? null,
    isWaiting: unsentEdits.length > 0,
  };
}

/** Counts the checklist items among `items` that are not locked. */
export function summarizeChecklist(
  items: LibraryItem[],
  getState: (item: LibraryItem) => ChecklistState,
): ChecklistSummary {
  const statuses = items
    .filter(({ section, content }) => section === 'checklist' && content)
    .map((item) => getState(item).status);
  const countStatus = (status: ChecklistStatus) => statuses.filter((itemStatus) => itemStatus === status).length;
  const notApplicableCount = countStatus('not_applicable');
  return {
    doneCount: countStatus('done'),
    overdueCount: countStatus('overdue'),
    notApplicableCount,
    totalCount: statuses.length - notApplicableCount,
  };
}
