import fc from 'fast-check';

import type { ChecklistChange, ChecklistProgress, LibraryItem } from '@/api/generated/types.gen';

import { buildChecklistProgress, buildLibraryItem } from '../../test/factories/library';
import { deriveChecklistState, summarizeChecklist } from './checklist-state';

const MONTHLY = { count: 1, unit: 'month' } as const;
const TICK = { field: 'done', value: true } as const;
const UNTICK = { field: 'done', value: false } as const;

function deriveState(
  progress: Partial<ChecklistProgress>,
  recurrence: LibraryItem['recurrence'] = null,
  changes: ChecklistChange[] = [],
) {
  return deriveChecklistState({
    recurrence,
    progress: buildChecklistProgress(progress),
    unsentEdits: changes.map((change) => ({ change, editedAt: new Date(2027, 0, 15, 12).toISOString() })),
    user: { id: 'user-1', label: 'You' },
    today: '2027-01-15',
  });
}

describe('deriveChecklistState on 2027-01-15', () => {
  it.each([
    [{ dueOn: '2027-01-15' }, null, 'to_do'],
    [{ dueOn: '2027-01-14' }, null, 'overdue'],
    [{ dueOn: '2027-01-14', isTicked: true }, null, 'done'],
    [{ dueOn: '2027-01-14', isNotApplicable: true }, null, 'not_applicable'],
    [{ dueOn: '2027-01-16', isTicked: true }, MONTHLY, 'done'],
    [{ dueOn: '2027-01-15', isTicked: true }, MONTHLY, 'to_do'],
    [{ dueOn: '2027-01-14', isTicked: true }, MONTHLY, 'overdue'],
  ])('gives progress %j with recurrence %j the status %s', (progress, recurrence, expectedStatus) => {
    expect(deriveState(progress, recurrence).status).toBe(expectedStatus);
  });

  it('starts the next interval at an unsent tick', () => {
    const state = deriveState({ dueOn: '2027-01-10', isTicked: true }, MONTHLY, [TICK]);

    expect(state).toMatchObject({ status: 'done', dueOn: '2027-02-15', editorName: 'You', isWaiting: true });
  });

  it('is overdue again when an unsent tick is withdrawn', () => {
    const state = deriveState({ dueOn: '2027-01-10', isTicked: true }, MONTHLY, [TICK, UNTICK]);

    expect(state).toMatchObject({ status: 'overdue', dueOn: '2027-01-10' });
  });

  it("keeps the other member's name under an unsent due date", () => {
    const progress = { isTicked: true, editor: { id: 'user-2', displayName: 'Luz Example' } };

    const state = deriveState(progress, null, [{ field: 'due_date', value: '2027-03-01' }]);

    expect(state).toMatchObject({ status: 'done', dueOn: '2027-03-01', editorName: 'Luz Example' });
  });

  it('is done exactly when the last unsent tick says so', () => {
    const recurrenceArbitrary = fc.constantFrom(null, MONTHLY);
    const property = fc.property(
      fc.boolean(),
      recurrenceArbitrary,
      fc.array(fc.boolean(), { minLength: 1 }),
      (isTicked, recurrence, values) => {
        const state = deriveState(
          { isTicked, dueOn: '2027-01-10' },
          recurrence,
          values.map((value) => ({ field: 'done', value })),
        );

        expect(state.status === 'done').toBe(values.at(-1));
      },
    );

    fc.assert(property, { seed: 20270110 });
  });
});

describe('summarizeChecklist', () => {
  it('leaves guides, locked items and those that do not apply out of the total', () => {
    const items = [
      buildLibraryItem({ id: 'done' }),
      buildLibraryItem({ id: 'open' }),
      buildLibraryItem({ id: 'not-applicable' }),
      buildLibraryItem({ id: 'locked', content: null }),
      buildLibraryItem({ id: 'guide', section: 'survey' }),
    ];

    const summary = summarizeChecklist(items, ({ id }) =>
      deriveState({ isTicked: id === 'done', isNotApplicable: id === 'not-applicable' }),
    );

    expect(summary).toEqual({ doneCount: 1, overdueCount: 0, notApplicableCount: 1, totalCount: 2 });
  });
});
