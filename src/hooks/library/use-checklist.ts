import { useTranslation } from 'react-i18next';

import { listChecklistProgressOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { LibraryItem } from '@/api/generated/types.gen';
import { useProfile } from '@/hooks/account/use-profile';
import { useQueuedEdits } from '@/hooks/common/use-edit-queue';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { formatCalendarDate } from '@/lib/calendar-date';
import { deriveChecklistState, type ChecklistState } from '@/lib/checklist-state';
import { useApiClient } from '@/providers/api-provider';

import { useSelectedManagedMembership } from './use-managed-memberships';

/** The selected facility's progress, with the unsent edits applied. `membership` is null unless the user manages it. */
export function useChecklist() {
  const { t } = useTranslation();
  const client = useApiClient();
  const user = { id: useProfile().id, label: t('library.you') };
  const membership = useSelectedManagedMembership();
  const workspaceId = membership?.workspaceId ?? '';
  const query = useStoredQuery({
    ...listChecklistProgressOptions({ client, path: { workspaceId } }),
    enabled: membership !== null,
  });
  const edits = useQueuedEdits('checklist').filter(({ payload }) => payload.workspaceId === workspaceId);
  const progressByItemId = new Map(query.data?.items.map((progress) => [progress.itemId, progress]));
  const today = formatCalendarDate(new Date());

  function getState({ id, recurrence }: LibraryItem): ChecklistState {
    const unsentEdits = edits
      .filter(({ payload }) => payload.itemId === id)
      .map(({ payload, editedAt }) => ({ change: payload.change, editedAt }));
    return deriveChecklistState({ recurrence, progress: progressByItemId.get(id), unsentEdits, user, today });
  }

  return {
    membership,
    /** `data` is undefined while a facility's progress is unknown, which must not look like nothing is done. */
    data: membership && !query.data ? undefined : { getState },
    error: query.error,
    refetch: query.refetch,
    syncedAtMs: query.dataUpdatedAt,
  };
}
