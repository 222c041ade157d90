import type { EntityManager } from 'typeorm';
import { CHECKLIST_FIELDS } from './checklist-edit.entity.js';
import type { ChecklistEvent } from './checklist.schemas.js';

type EventRow = Omit<ChecklistEvent, 'editedAt'> & { workspaceId: string; itemId: string; editedAt: Date };

// One index range per field keeps the cost flat, however long a daily item's log grows.
const EVENTS_SQL = `
  SELECT edit.id, edit.workspace_id AS "workspaceId", edit.item_id AS "itemId", edit.field, edit.is_set AS "isSet",
    edit.due_on::text AS "dueOn", edit.edited_at AS "editedAt",
    (SELECT json_build_object('id', editor.id, 'displayName', editor.display_name) FROM users editor
      WHERE editor.id = edit.user_id AND editor.deletion_requested_at IS NULL) AS editor
  FROM unnest($1::uuid[]) AS workspace (id)
  CROSS JOIN unnest($2::text[]) AS item (id)
  CROSS JOIN unnest($3::checklist_edits_field_enum[]) AS field (name)
  CROSS JOIN LATERAL (
    SELECT * FROM checklist_edits
    WHERE workspace_id = workspace.id AND item_id = item.id AND field = field.name
    ORDER BY edited_at DESC, id DESC LIMIT $4
  ) edit
  ORDER BY edit.edited_at DESC, edit.id DESC`;

/** Loads the latest `limitPerField` edits of each field. Returns a lookup of one item's edits, newest first. */
export async function loadChecklistEvents(
  manager: EntityManager,
  { workspaceIds, itemIds, limitPerField }: { workspaceIds: string[]; itemIds: string[]; limitPerField: number },
): Promise<(workspaceId: string, itemId: string) => ChecklistEvent[]> {
  const rows = await manager.query<EventRow[]>(EVENTS_SQL, [workspaceIds, itemIds, CHECKLIST_FIELDS, limitPerField]);
  const eventsByKey = new Map<string, ChecklistEvent[]>();
  for (const { workspaceId, itemId, editedAt, ...event } of rows) {
    const key = `${workspaceId}/${itemId}`;
    const events = eventsByKey.get(key) ?? [];
    events.push({ ...event, editedAt: editedAt.toISOString() });
    eventsByKey.set(key, events);
  }
  return (workspaceId, itemId) => eventsByKey.get(`${workspaceId}/${itemId}`) ?? [];
}
