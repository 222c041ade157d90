import type { AccountStoreDefinition } from './account-stores';

export const WORKSPACE_SELECTION: AccountStoreDefinition<{ workspaceId: string | null }> = {
  name: 'workspace-selection',
  retention: 'session',
  initialState: { workspaceId: null },
};
