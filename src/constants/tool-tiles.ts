import type { AccountParams, TabParams } from '@/navigation/route-params';

import type { IconName } from './icons';
import type { Tone } from './theme';

type ToolTile = { icon: IconName; tone: Tone } & ({ screen: keyof AccountParams } | { tab: keyof TabParams });

export const TOOL_TILES = {
  library: { icon: 'checklist', tone: 'success', screen: 'Library' },
  training: { icon: 'training', tone: 'violet', screen: 'TrainingAdmin' },
  myTraining: { icon: 'training', tone: 'violet', screen: 'MyTraining' },
  assistant: { icon: 'assistant', tone: 'info', screen: 'Conversations' },
  members: { icon: 'members', tone: 'warning', screen: 'Members' },
  rooms: { icon: 'bed', tone: 'success', tab: 'Rooms' },
  directory: { icon: 'directory', tone: 'info', tab: 'Directory' },
  contacts: { icon: 'bookmark', tone: 'warning', screen: 'SavedContacts' },
  network: { icon: 'network', tone: 'info', tab: 'Network' },
  study: { icon: 'study', tone: 'violet', tab: 'Study' },
  reminders: { icon: 'alarm', tone: 'danger', screen: 'Reminders' },
  claims: { icon: 'license', tone: 'success', screen: 'MyClaims' },
  review: { icon: 'review', tone: 'danger', screen: 'ReviewQueue' },
} as const satisfies Record<string, ToolTile>;

export type ToolName = keyof typeof TOOL_TILES;
