import type { EntityManager } from 'typeorm';
import { Membership } from './membership.entity.js';
import { Workspace } from './workspace.entity.js';

export async function createOwnedWorkspace(
  manager: EntityManager,
  { facilityId, userId }: { facilityId: string; userId: string },
  createdAt: Date,
): Promise<Workspace> {
  const workspace = await manager.save(manager.create(Workspace, { facilityId, createdAt }));
  await manager.insert(Membership, { workspaceId: workspace.id, userId, role: 'owner', status: 'active', createdAt });
  return workspace;
}
