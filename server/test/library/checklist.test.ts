import { describe, expect, it } from 'vitest';
import { User } from '../../src/users/user.entity.js';
import { buildChecklistEdit, createChecklist, TICK, UNTICK } from '../factories/checklist-edits.js';
import { createClaimedFacility } from '../factories/workspaces.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

const MONTHLY = { recurrence: { count: 1, unit: 'month' } } as const;

describe('checklist edits', () => {
  it("shows a manager's tick to the owner with the name and time", async () => {
    const { manager, sendEdit, getProgress } = await createChecklist();

    await sendEdit(manager, buildChecklistEdit(TICK));

    expect(await getProgress()).toMatchObject({
      isTicked: true,
      editor: { displayName: 'Test Manager' },
      editedAt: clock.getNow().toISOString(),
    });
  });

  it('keeps progress out of other workspaces', async () => {
    const { sendChanges } = await createChecklist();
    const other = await createClaimedFacility();

    await sendChanges(TICK);

    const response = await createClient(other.owner).get(`/workspaces/${other.workspace.id}/checklist`);
    expect(response.body.items).toMatchObject([{ isTicked: false, editor: null }]);
  });

  it('keeps the tick, the due date and "Does not apply" independent', async () => {
    const { sendChanges, getProgress } = await createChecklist();

    await sendChanges(
      TICK,
      { field: 'due_date', value: '2027-03-01' },
      { field: 'not_applicable', value: true },
      { field: 'not_applicable', value: false },
    );

    expect(await getProgress()).toMatchObject({ isTicked: true, dueOn: '2027-03-01', isNotApplicable: false });
  });

  it('ignores a retry that arrives after a later edit', async () => {
    const { manager, sendEdit, sendChanges } = await createChecklist();
    const edit = buildChecklistEdit(TICK);
    await sendEdit(manager, edit);
    await sendChanges(UNTICK);
    clock.advanceTime({ minutes: 1 });

    const response = await sendEdit(manager, edit);

    expect(response.body.isTicked).toBe(false);
  });

  it('stores simultaneous copies of an edit once', async () => {
    const { owner, editsPath, sendEdit } = await createChecklist();
    const edit = buildChecklistEdit(TICK);

    await Promise.all([sendEdit(owner, edit).expect(200), sendEdit(owner, edit).expect(200)]);

    expect((await createClient(owner).get(editsPath)).body.items).toHaveLength(1);
  });

  it("refuses the editId of another user's edit", async () => {
    const { owner, manager, sendEdit } = await createChecklist();
    const edit = buildChecklistEdit(TICK);
    await sendEdit(owner, edit);

    const response = await sendEdit(manager, edit);

    expect(response.body).toMatchObject({ status: 409, code: 'id_conflict' });
  });

  it('lets a later untick beat the offline tick of a phone set to 2099', async () => {
    const { owner, manager, sendEdit } = await createChecklist();
    clock.setTime('2027-01-16T10:05:00Z');
    await sendEdit(owner, buildChecklistEdit(UNTICK));
    clock.setTime('2027-01-16T10:10:00Z');
    const phoneTimes = { editedAt: '2099-01-16T10:00:00Z', sentAt: '2099-01-16T10:10:00Z' };

    const response = await sendEdit(manager, buildChecklistEdit(TICK, phoneTimes));

    expect(response.body).toMatchObject({ isTicked: false, editor: { id: owner.id } });
  });

  it('lets the later tick of a phone that is an hour slow win', async () => {
    const { owner, manager, sendEdit } = await createChecklist();
    clock.setTime('2027-01-16T10:05:00Z');
    await sendEdit(owner, buildChecklistEdit(UNTICK));
    clock.setTime('2027-01-16T10:15:00Z');
    const phoneTimes = { editedAt: '2027-01-16T09:15:00Z', sentAt: '2027-01-16T09:15:00Z' };

    const response = await sendEdit(manager, buildChecklistEdit(TICK, phoneTimes));

    expect(response.body).toMatchObject({ isTicked: true, editedAt: '2027-01-16T10:15:00.000Z' });
  });

  it('keeps the order of two quick edits when the first request was slow', async () => {
    const { owner, sendEdit } = await createChecklist();
    const tick = buildChecklistEdit(TICK);
    clock.advanceTime({ seconds: 1 });
    const untick = buildChecklistEdit(UNTICK, { previousEditId: tick.editId });
    clock.advanceTime({ seconds: 5 });
    await sendEdit(owner, tick);

    const response = await sendEdit(owner, { ...untick, sentAt: clock.getNow().toISOString() });

    expect(response.body.isTicked).toBe(false);
  });

  it.each([
    ['a retired item', { retiredAt: new Date('2027-01-01') }, 404],
    ['a guide', { section: 'survey' }, 404],
    ['a locked item', { tier: 'premium' }, 403],
  ] as const)('refuses an edit of %s', async (_name, itemOverrides, expectedStatus) => {
    const { owner, sendEdit } = await createChecklist(itemOverrides);

    const response = await sendEdit(owner, buildChecklistEdit(TICK));

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses a due date that does not exist', async () => {
    const { owner, sendEdit } = await createChecklist();

    const response = await sendEdit(owner, buildChecklistEdit({ field: 'due_date', value: '2027-02-30' }));

    expect(response.status).toBe(422);
  });
});

describe('recurrence', () => {
  it("derives the next due date from the completion's date in Florida", async () => {
    const { sendChanges, getProgress } = await createChecklist(MONTHLY);
    clock.setTime('2027-01-31T23:00:00-05:00');

    await sendChanges(TICK);

    expect(await getProgress()).toMatchObject({ dueOn: '2027-02-28' });
  });

  it('returns to the previous due date when a tick is withdrawn', async () => {
    const { sendChanges, getProgress } = await createChecklist(MONTHLY);
    await sendChanges(TICK);
    clock.advanceTime({ days: 40 });

    await sendChanges(TICK, TICK, UNTICK);

    expect(await getProgress()).toMatchObject({ isTicked: false, dueOn: '2027-02-15' });
  });

  it.each([
    ['before', [{ field: 'due_date', value: '2027-01-20' }, TICK], '2027-02-15'],
    ['after', [TICK, { field: 'due_date', value: '2027-01-20' }], '2027-01-20'],
  ] as const)('takes the later of a completion and a due date set %s it', async (_order, changes, expectedDueOn) => {
    const { sendChanges, getProgress } = await createChecklist(MONTHLY);

    await sendChanges(...changes);

    expect(await getProgress()).toMatchObject({ dueOn: expectedDueOn });
  });
});

describe('checklist history', () => {
  it('lists who changed what, newest first', async () => {
    const { owner, manager, editsPath, sendEdit, sendChanges } = await createChecklist();
    await sendEdit(manager, buildChecklistEdit(TICK));
    await sendChanges({ field: 'due_date', value: '2027-03-01' });

    const response = await createClient(owner).get(editsPath);

    expect(response.body.items).toMatchObject([
      { field: 'due_date', dueOn: '2027-03-01', editor: { displayName: 'Test Owner' } },
      { field: 'done', isSet: true, editor: { displayName: 'Test Manager' } },
    ]);
  });

  it.each([
    ['awaits deletion', (id: string) => getManager().update(User, id, { deletionRequestedAt: clock.getNow() })],
    ['is purged', (id: string) => getManager().delete(User, id)],
  ])('keeps the tick without the name of an account that %s', async (_name, deleteUser) => {
    const { manager, sendEdit, getProgress } = await createChecklist();
    await sendEdit(manager, buildChecklistEdit(TICK));

    await deleteUser(manager.id);

    expect(await getProgress()).toMatchObject({ isTicked: true, editor: null });
  });
});
