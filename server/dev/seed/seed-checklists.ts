import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { addToDate } from '../../src/common/calendar-date.js';
import { ChecklistEdit, type ChecklistField } from '../../src/library/checklist-edit.entity.js';
import type { LibraryItem } from '../../src/library/library-item.entity.js';
import { createLibraryItemsQuery } from '../../src/library/library-items.js';
import type { SeedContext } from './seed-context.js';

interface SeedEdit {
  field: ChecklistField;
  ageDays: number;
  dueInDays?: number;
}

const NOT_APPLICABLE_ITEM_PATTERN = /^(ecc-|memory-care-|limited-nursing|monthly-nursing|pool-safety|catered|defib)/;

const EDITS_BY_ITEM_ID: Record<string, SeedEdit[]> = {
  'sample-front-desk-binder': [66, 37, 6].map((ageDays) => ({ field: 'done', ageDays })),
  'sample-entrance': [],
  'generator-fuel': [],
  'elopement-drills': [{ field: 'done', ageDays: 190 }],
  'fire-drills': [{ field: 'due_date', ageDays: 20, dueInDays: -3 }],
  'post-last-inspection': [{ field: 'due_date', ageDays: 12, dueInDays: 2 }],
  'renew-license': [{ field: 'due_date', ageDays: 25, dueInDays: 30 }],
  'submit-emergency-plan': [{ field: 'due_date', ageDays: 9, dueInDays: 12 }],
  'tuberculosis-test': [{ field: 'due_date', ageDays: 15, dueInDays: 5 }],
};

function listSeedEdits({ id, recurrence }: LibraryItem, index: number): SeedEdit[] {
  const namedEdits = EDITS_BY_ITEM_ID[id];
  if (namedEdits) return namedEdits;
  if (NOT_APPLICABLE_ITEM_PATTERN.test(id)) return [{ field: 'not_applicable', ageDays: 80 }];
  if (index % 6 === 5) return [];
  const isFrequent = recurrence?.unit === 'day' || recurrence?.unit === 'week';
  return [{ field: 'done', ageDays: isFrequent ? 0 : 1 + ((index * 7) % 27) }];
}

export async function seedChecklists({ manager, now, today, users, workspaces }: SeedContext): Promise<void> {
  const items = await createLibraryItemsQuery(manager).andWhere({ section: 'checklist' }).getMany();
  const edits = items.flatMap((item, index) =>
    listSeedEdits(item, index).map(({ field, ageDays, dueInDays }, editIndex) => ({
      id: randomUUID(),
      workspaceId: workspaces.casaMirasol.workspace.id,
      itemId: item.id,
      userId: (index + editIndex) % 2 === 0 && ageDays < 80 ? users.manager.id : users.owner.id,
      field,
      isSet: true,
      dueOn: dueInDays === undefined ? null : addToDate(today, { days: dueInDays }),
      editedAt: subDays(now, ageDays),
    })),
  );
  await manager.insert(ChecklistEdit, edits);
}
