import { RefusedEditsSheet } from '@/components/app/refused-edits-sheet';
import { useEditQueueSync } from '@/hooks/common/use-edit-queue-sync';
import { useDirectorySync } from '@/hooks/directory/use-directory-sync';
import { useLibrarySync } from '@/hooks/library/use-library-sync';
import { useAccessChangeRefresh } from '@/hooks/members/use-access-change-refresh';
import { useLostWorkspaceCleanup } from '@/hooks/members/use-lost-workspace-cleanup';
import { useSelectionSync } from '@/hooks/members/use-selected-membership';
import { useNotificationLinks } from '@/hooks/reminders/use-notification-links';
import { useNotificationSync } from '@/hooks/reminders/use-notification-sync';
import { useOwnTrainingSync } from '@/hooks/training/use-own-training-sync';

/** The background work of a signed-in account, whichever screen is open. */
export function AccountTasks() {
  useEditQueueSync();
  useDirectorySync();
  useLibrarySync();
  useLostWorkspaceCleanup();
  useAccessChangeRefresh();
  useSelectionSync();
  useNotificationSync();
  useNotificationLinks();
  useOwnTrainingSync();
  return <RefusedEditsSheet />;
}
