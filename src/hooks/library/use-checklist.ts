import { useTranslation } from 'react-i18next';

import { listChecklistProgressOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { LibraryItem } from '@/api/generated/types.gen';
import { useProfile } from '@/hooks/account/use-profile';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useSelectedManagedMembership } from '@/hooks/members/use-managed-memberships';
import { formatCalendarDate } from '@/lib/calendar-date';
import { deriveChecklistState, type ChecklistState } from '@/lib/checklist-state';
import { useApiClient } from '@/providers/api-provider';
import type { QueuedEdit } from '@/stores/edit-queue';

export type DeriveChecklistState = (item: LibraryItem, queuedEdits: QueuedEdit<'checklist'>[]) => ChecklistState;

/**
 * The selected facility's progress. `membership` is null unless the user manages it. The component that shows a state
 * subscribes to the queued edits itself, so that a tick does not render the whole list.
 */
export function useChecklist() {
  const { t } = useTranslation();
  const client = useApiClient();
  const user = { id: useProfile().id, label: t('common.you') };
  const membership = useSelectedManagedMembership();
  const workspaceId = membership?.workspaceId ?? '';
  const query = useStoredQuery({
    ...listChecklistProgressOptions({ client, path: { workspaceId } }),
    enabled: membership !== null,
  });
  const progressByItemId = new Map(query.data?.items.map((progress) => [progress.itemId, progress]));
  const today = formatCalendarDate(new Date());

  const deriveState: DeriveChecklistState = ({ id, recurrence }, queuedEdits) => {
    const unsentEdits = queuedEdits
      .filter(({ payload }) => payload.workspaceId === workspaceId && payload.itemId === id)
      .map(({ payload, editedAt }) => ({ change: payload.change, editedAt }));
    return deriveChecklistState({ recurrence, progress: progressByItemId.get(id), unsentEdits, user, today });
  };

  return {
    membership,
    /** `data` is undefined while a facility's progress is unknown, which must not look like nothing is done. */
    data: membership && !query.data ? undefined : { deriveState },
    error: query.error,
    refetch: query.refetch,
    syncedAtMs: query.dataUpdatedAt,
  };
}
