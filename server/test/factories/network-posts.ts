import type { Workspace } from '../../src/members/workspace.entity.js';
import { NetworkPost } from '../../src/network/network-post.entity.js';
import type { User } from '../../src/users/user.entity.js';
import { clock, getManager } from '../support/test-server.js';

export function createNetworkPost(
  { owner, workspace }: { owner: User; workspace: Workspace },
  overrides: Partial<NetworkPost> = {},
): Promise<NetworkPost> {
  const values = { authorId: owner.id, workspaceId: workspace.id, text: 'Test post', createdAt: clock.getNow() };
  return getManager().save(getManager().create(NetworkPost, { ...values, ...overrides }));
}
