import { addToDate, formatFloridaDate } from '../common/calendar-date.js';
import type { ChecklistEvent, ChecklistProgress } from './checklist.schemas.js';
import type { Recurrence } from './library-item.entity.js';

export type ChecklistStatus = 'done' | 'to_do' | 'overdue' | 'not_applicable';

function getEditDate({ editedAt }: ChecklistEvent): string {
  return formatFloridaDate(new Date(editedAt));
}

/** An untick withdraws the ticks of the last completed day. `tickEvents` is newest first. */
function findLastCompletion(tickEvents: ChecklistEvent[]): ChecklistEvent | undefined {
  let withdrawnDate: string | undefined;
  for (const [index, event] of tickEvents.entries()) {
    if (!event.isSet) continue;
    if (tickEvents[index - 1]?.isSet === false) withdrawnDate = getEditDate(event);
    if (withdrawnDate === undefined || getEditDate(event) !== withdrawnDate) return event;
  }
  return undefined;
}

/** A completion of a recurring item fulfils any due date that was set before it, and starts the next interval. */
function deriveDueDate(events: ChecklistEvent[], recurrence: Recurrence | null): string | null {
  const dueDateEvent = events.find(({ field }) => field === 'due_date');
  const completion = findLastCompletion(events.filter(({ field }) => field === 'done'));
  if (!recurrence || !completion) return dueDateEvent?.dueOn ?? null;
  if (dueDateEvent?.dueOn && events.indexOf(dueDateEvent) < events.indexOf(completion)) return dueDateEvent.dueOn;
  return addToDate(getEditDate(completion), { [`${recurrence.unit}s`]: recurrence.count });
}

/** `events` are one item's edits, newest first. */
export function deriveProgress(
  item: { id: string; recurrence: Recurrence | null },
  events: ChecklistEvent[],
): ChecklistProgress {
  const tickEvent = events.find(({ field }) => field === 'done');
  const notApplicableEvent = events.find(({ field }) => field === 'not_applicable');
  const shownEvent = notApplicableEvent?.isSet ? notApplicableEvent : tickEvent;
  return {
    itemId: item.id,
    isTicked: tickEvent?.isSet ?? false,
    isNotApplicable: notApplicableEvent?.isSet ?? false,
    dueOn: deriveDueDate(events, item.recurrence),
    editor: shownEvent?.editor ?? null,
    editedAt: shownEvent?.editedAt ?? null,
  };
}

/** The app has the same rule, because an item must also reopen offline. */
export function getChecklistStatus(progress: ChecklistProgress, isRecurring: boolean, today: string): ChecklistStatus {
  const { isTicked, isNotApplicable, dueOn } = progress;
  if (isNotApplicable) return 'not_applicable';
  const hasReopened = isRecurring && dueOn !== null && dueOn <= today;
  if (isTicked && !hasReopened) return 'done';
  return dueOn !== null && dueOn < today ? 'overdue' : 'to_do';
}
