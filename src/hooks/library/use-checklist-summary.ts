import { useDeferredQueuedEdits } from '@/hooks/common/use-edit-queue';
import { summarizeChecklist, type ChecklistSummary } from '@/lib/checklist-state';

import { useChecklist } from './use-checklist';
import { useLibrary } from './use-library';

/** The selected facility's counts. Null while they are unknown, and unless the user manages that facility. */
export function useChecklistSummary(): ChecklistSummary | null {
  const items = useLibrary().data;
  const { membership, data: checklist } = useChecklist();
  const edits = useDeferredQueuedEdits('checklist');
  if (!membership || !items || !checklist) return null;
  return summarizeChecklist(items, (item) => checklist.deriveState(item, edits));
}
