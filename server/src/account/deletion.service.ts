import { Injectable } from '@nestjs/common';
import { EntityManager, In, Not } from 'typeorm';
import { SessionsService } from '../auth/sessions.service.js';
import { acquireOwnershipLock } from '../claims/ownership-lock.js';
import { ConflictError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { JobsService, type JobQueue } from '../jobs/jobs.service.js';
import { MailTransport } from '../mail/mail-transport.js';
import { Membership } from '../members/membership.entity.js';
import { Workspace } from '../members/workspace.entity.js';
import { AVAILABLE_USER } from '../users/available-user.js';
import { User } from '../users/user.entity.js';
import type { DeletionPlan } from './account.schemas.js';
import { buildDeletionMail } from './deletion.mail.js';
import { PURGE_DELAY_DAYS } from './purge.service.js';

async function listOwnedWorkspaceIds(manager: EntityManager, userId: string): Promise<string[]> {
  const memberships = await manager.findBy(Membership, { userId, role: 'owner', status: 'active' });
  return memberships.map(({ workspaceId }) => workspaceId);
}

/** A member who is suspended or awaiting deletion cannot take ownership, and so does not block the deletion. */
async function listBlockers(manager: EntityManager, ownedWorkspaceIds: string[]): Promise<DeletionPlan['items']> {
  const otherMembers = await manager.find(Membership, {
    where: { workspaceId: In(ownedWorkspaceIds), role: Not('owner'), status: 'active', user: AVAILABLE_USER },
    relations: { workspace: { facility: true } },
    order: { workspace: { createdAt: 'ASC' } },
  });
  const namesById = new Map(otherMembers.map(({ workspace }) => [workspace.id, workspace.facility.name]));
  return Array.from(namesById, ([workspaceId, facilityName]) => ({ workspaceId, facilityName }));
}

@Injectable()
export class DeletionService {
  private readonly mailQueue: JobQueue<{ userId: string }>;

  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly sessionsService: SessionsService,
    private readonly mailTransport: MailTransport,
    jobsService: JobsService,
  ) {
    this.mailQueue = jobsService.createQueue({
      name: 'send-deletion-mail',
      handle: ({ userId }) => this.sendDeletionMail(userId),
    });
  }

  async getDeletionPlan(userId: string): Promise<DeletionPlan> {
    const items = await listBlockers(this.manager, await listOwnedWorkspaceIds(this.manager, userId));
    return { items, purgeDelayDays: PURGE_DELAY_DAYS };
  }

  /** Signs the user out everywhere and hides their content. PurgeService erases it later. */
  requestDeletion(user: User, outerManager = this.manager): Promise<void> {
    return outerManager.transaction(async (manager) => {
      await acquireOwnershipLock(manager);
      const workspaceIds = await listOwnedWorkspaceIds(manager, user.id);
      // Invites end before the check, under the workspace locks, so that nobody can join after it.
      await manager.find(Workspace, { where: { id: In(workspaceIds) }, lock: { mode: 'for_no_key_update' } });
      await manager.update(Membership, { workspaceId: In(workspaceIds), status: 'invited' }, { status: 'revoked' });
      if ((await listBlockers(manager, workspaceIds)).length > 0) {
        throw new ConflictError('ownership_transfer_required', 'The user owns a workspace with other active members');
      }
      // Otherwise a member who regains the account could use a workspace that the purge then deletes.
      await manager.update(Membership, { workspaceId: In(workspaceIds), role: Not('owner') }, { status: 'revoked' });

      await manager.update(
        User,
        { id: user.id },
        { deletionRequestedAt: user.deletionRequestedAt ?? this.clock.getNow() },
      );
      await this.sessionsService.revokeUserSessions(user.id, manager);
      if (!user.deletionRequestedAt) await this.mailQueue.enqueue(manager, { userId: user.id });
    });
  }

  async cancelDeletion(userId: string): Promise<void> {
    await this.manager.update(User, { id: userId }, { deletionRequestedAt: null });
  }

  private async sendDeletionMail(userId: string): Promise<void> {
    const user = await this.manager.findOneBy(User, { id: userId });
    if (!user?.deletionRequestedAt) return;
    await this.mailTransport.sendMail({ to: user.email, ...buildDeletionMail(user.language, PURGE_DELAY_DAYS) });
  }
}
