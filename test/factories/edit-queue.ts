import type { QueuedEdit } from '@/stores/edit-queue';

export function buildChecklistEdit(editId: string, itemId = `item-of-${editId}`): QueuedEdit<'checklist'> {
  return {
    editId,
    editedAt: '2027-01-10T15:00:00.000Z',
    kind: 'checklist',
    payload: { workspaceId: 'workspace-1', itemId, change: { field: 'done', value: true } },
    label: `Label of ${editId}`,
  };
}
