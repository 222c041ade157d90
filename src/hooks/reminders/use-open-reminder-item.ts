import { useLinkTo } from '@react-navigation/native';

import { useSelectWorkspace } from '@/hooks/members/use-selected-membership';
import type { Reminder } from '@/lib/reminders';
import { useDevice } from '@/providers/environment-context';

/** Returns a function that selects a reminder's facility and opens its item, or the list when it has none. */
export function useOpenReminderItem() {
  const linkTo = useLinkTo();
  const selectWorkspace = useSelectWorkspace();
  const { crashReporter } = useDevice();
  return ({ workspaceId, path = 'reminders' }: Pick<Reminder, 'workspaceId' | 'path'>) => {
    if (workspaceId) selectWorkspace(workspaceId);
    // A stored path can outlive its screen, and `linkTo` throws for a path that it cannot match.
    try {
      linkTo(`/${path}`);
    } catch (error) {
      crashReporter.recordError(error);
    }
  };
}
