import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { ChecklistEditRequest } from '../../src/library/checklist.schemas.js';
import { buildChecklistEdit, createChecklist } from '../factories/checklist-edits.js';
import type { TestUser } from '../factories/users.js';
import { createMember } from '../factories/workspaces.js';
import { clock, createClient, useTestServer } from '../support/test-server.js';

useTestServer();

const YEAR_MS = 365 * 24 * 3600 * 1000;

interface Phone {
  user: TestUser;
  clockErrorMs: number;
  queue: ChecklistEditRequest[];
}

type Change = ChecklistEditRequest['change'];
type MadeEdit = Change & { editId: string; userId: string; trueTime: string };

const changeArbitrary: fc.Arbitrary<Change> = fc.oneof(
  fc.record({ field: fc.constantFrom('done', 'not_applicable'), value: fc.boolean() }),
  fc.record({ field: fc.constant('due_date'), value: fc.constantFrom(null, '2027-02-01', '2027-03-01') }),
);

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  // Zero makes edits tie.
  elapsedSeconds: fc.constantFrom(0, 0, 1, 3600),
  action: fc.oneof(
    { arbitrary: changeArbitrary, weight: 3 },
    { arbitrary: fc.constantFrom('send', 'send_and_lose_response'), weight: 2 },
  ),
});

const scenarioArbitrary = fc.record({
  clockErrorsMs: fc.array(fc.integer({ min: -30 * YEAR_MS, max: 72 * YEAR_MS }), { minLength: 3, maxLength: 3 }),
  steps: fc.array(stepArbitrary, { minLength: 6, maxLength: 20, size: 'max' }),
  reconnectOrder: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
});

function readPhoneTime({ clockErrorMs }: Phone): string {
  return new Date(clock.getNow().getTime() + clockErrorMs).toISOString();
}

/** The model: for each field the last edit in true time wins, and the greater editId wins a tie. */
function buildExpectedProgress(edits: MadeEdit[]) {
  const sortedEdits = edits.toSorted((first, second) =>
    first.trueTime + first.editId < second.trueTime + second.editId ? -1 : 1,
  );
  const findWinner = (field: Change['field']) => sortedEdits.findLast((edit) => edit.field === field);
  const shownEdit = findWinner('not_applicable')?.value ? findWinner('not_applicable') : findWinner('done');
  return {
    isTicked: findWinner('done')?.value ?? false,
    isNotApplicable: findWinner('not_applicable')?.value ?? false,
    dueOn: findWinner('due_date')?.value ?? null,
    editor: shownEdit ? { id: shownEdit.userId } : null,
    editedAt: shownEdit?.trueTime ?? null,
  };
}

it('converges on three phones for any order of offline edits, retries and clock errors', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async ({ clockErrorsMs, steps, reconnectOrder }) => {
    const { owner, manager, workspace, editsPath, sendEdit, getProgress } = await createChecklist();
    const users = [owner, manager, await createMember(workspace, 'manager')];
    const phones = users.map((user, index): Phone => ({ user, clockErrorMs: clockErrorsMs[index] ?? 0, queue: [] }));
    const madeEdits: MadeEdit[] = [];

    async function sendOldestEdit(phone: Phone, isResponseLost = false) {
      const [edit] = phone.queue;
      if (edit) await sendEdit(phone.user, { ...edit, sentAt: readPhoneTime(phone) }).expect(200);
      if (!isResponseLost) phone.queue.shift();
    }

    for (const { phoneIndex, elapsedSeconds, action } of steps) {
      const phone = phones[phoneIndex] as Phone;
      clock.advanceTime({ seconds: elapsedSeconds });
      if (typeof action === 'string') {
        await sendOldestEdit(phone, action === 'send_and_lose_response');
      } else {
        const edit = buildChecklistEdit(action, { editedAt: readPhoneTime(phone) });
        phone.queue.push(edit);
        madeEdits.push({
          ...action,
          editId: edit.editId,
          userId: phone.user.id,
          trueTime: clock.getNow().toISOString(),
        });
      }
    }
    for (const phone of reconnectOrder.map((index) => phones[index] as Phone)) {
      clock.advanceTime({ minutes: 1 });
      while (phone.queue.length > 0) await sendOldestEdit(phone);
    }

    for (const { user } of phones) expect(await getProgress(user)).toMatchObject(buildExpectedProgress(madeEdits));
    expect((await createClient(owner).get(editsPath)).body.items).toHaveLength(madeEdits.length);
  });

  await fc.assert(property, { seed: 20270110, numRuns: 40 });
}, 120_000);
