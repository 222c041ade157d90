import { randomUUID } from 'node:crypto';
import type { ChecklistEditRequest, ChecklistProgress } from '../../src/library/checklist.schemas.js';
import type { LibraryItem } from '../../src/library/library-item.entity.js';
import { clock, createClient } from '../support/test-server.js';
import { createLibraryItem } from './content.js';
import type { TestUser } from './users.js';
import { createClaimedFacility, createMember } from './workspaces.js';

export const TICK = { field: 'done', value: true } as const;
export const UNTICK = { field: 'done', value: false } as const;

/** By default the edit is made and sent now, on a phone with a correct clock. */
export function buildChecklistEdit(
  change: ChecklistEditRequest['change'],
  overrides: Partial<ChecklistEditRequest> = {},
): ChecklistEditRequest {
  const now = clock.getNow().toISOString();
  return { editId: randomUUID(), editedAt: now, sentAt: now, change, ...overrides };
}

/** Creates a facility with an owner, a manager and one checklist item. */
export async function createChecklist(itemOverrides: Partial<LibraryItem> = {}) {
  const { owner, workspace } = await createClaimedFacility();
  const manager = await createMember(workspace, 'manager', { displayName: 'Test Manager' });
  const item = await createLibraryItem(itemOverrides);
  const checklistPath = `/workspaces/${workspace.id}/checklist`;
  const editsPath = `${checklistPath}/${item.id}/edits`;

  function sendEdit(user: TestUser, edit: ChecklistEditRequest) {
    return createClient(user).post(editsPath).send(edit);
  }

  /** Sends `changes` as the owner, a minute apart. */
  async function sendChanges(...changes: ChecklistEditRequest['change'][]) {
    for (const change of changes) {
      clock.advanceTime({ minutes: 1 });
      await sendEdit(owner, buildChecklistEdit(change)).expect(200);
    }
  }

  async function getProgress(user = owner) {
    const response = await createClient(user).get(checklistPath).expect(200);
    return (response.body.items as ChecklistProgress[]).find(({ itemId }) => itemId === item.id);
  }

  return { owner, manager, workspace, item, editsPath, sendEdit, sendChanges, getProgress };
}
