import type { LinkingOptions } from '@react-navigation/native';

import type { StackParamList } from './route-params';

/** The `sabal://` links that open a screen for a signed-in user. Notifications use them too. */
export const DEEP_LINKS: LinkingOptions<StackParamList> = {
  prefixes: ['sabal://'],
  config: {
    initialRouteName: 'Root',
    screens: {
      Root: { screens: { Home: '', Directory: 'directory', Rooms: 'rooms', Network: 'network', Study: 'study' } },
      Settings: 'settings',
      FacilityDetail: 'facilities/:facilityId',
      SavedContacts: 'contacts',
      ClaimForm: 'facilities/:facilityId/claim',
      LicenseCheck: 'facilities/:facilityId/license-check',
      MyClaims: 'my-claims',
      TransferOwnership: 'workspaces/:workspaceId/transfer',
      ReviewQueue: 'review-queue',
      MyRoomPosts: 'rooms/mine',
      Messages: 'messages',
      Chat: 'messages/:threadId',
      Library: 'library',
      LibraryItem: 'library/:itemId',
      SourceReader: 'source',
      Attention: 'attention',
      Reminders: 'reminders',
      TrainingAdmin: 'training',
      Members: 'members',
      MyTraining: 'my-training',
      Conversations: 'assistant',
    },
  },
};

/** A training-only account has no tabs, and no link opens the other tools for it. */
export const TRAINING_ONLY_LINKS: LinkingOptions<StackParamList> = {
  prefixes: DEEP_LINKS.prefixes,
  config: { initialRouteName: 'Root', screens: { Root: '', Settings: 'settings' } },
};
