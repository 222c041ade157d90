import { useNavigation } from '@react-navigation/native';

import { useSelectWorkspace } from '@/hooks/members/use-selected-membership';
import type { AccountParams } from '@/navigation/route-params';

import type { AttentionEntry } from './use-attention-items';

type Target = { path: string } & {
  [Name in keyof AccountParams]: { route: [name: Name, params: AccountParams[Name]] };
}['LibraryItem' | 'TrainingAdmin' | 'MyRoomPosts' | 'FacilityDetail'];

/** The screen that deals with the item, and its deep link for a reminder. */
function getTarget({ kind, refId }: AttentionEntry): Target {
  switch (kind) {
    case 'checklist':
    case 'law_watch':
      return { route: ['LibraryItem', { itemId: refId }], path: `library/${refId}` };
    case 'training':
      return { route: ['TrainingAdmin', undefined], path: 'training' };
    case 'room_post':
      return { route: ['MyRoomPosts', undefined], path: 'rooms/mine' };
    default:
      return { route: ['FacilityDetail', { facilityId: refId }], path: `facilities/${refId}` };
  }
}

export function useAttentionActions(item: AttentionEntry) {
  const navigation = useNavigation();
  const selectWorkspace = useSelectWorkspace();
  const { route, path } = getTarget(item);
  return {
    openTarget: () => {
      if (item.workspaceId) selectWorkspace(item.workspaceId);
      navigation.navigate(...route);
    },
    openReminder: (note: string) => {
      navigation.navigate('ReminderEditor', {
        note,
        path,
        date: item.dueOn ?? undefined,
        facilityId: item.facility?.id,
      });
    },
  };
}
