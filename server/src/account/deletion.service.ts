import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { SessionsService } from '../auth/sessions.service.js';
import { acquireOwnershipLock } from '../claims/ownership-lock.js';
import { Clock } from '../common/clock.js';
import { JobsService, type JobQueue } from '../jobs/jobs.service.js';
import { MailTransport } from '../mail/mail-transport.js';
import { User } from '../users/user.entity.js';
import type { DeletionPlan } from './account.schemas.js';
import { buildDeletionMail } from './deletion.mail.js';
import { PURGE_DELAY_DAYS } from './purge.service.js';
import { listOwnerships, listPossibleSuccessors, scheduleDeletion } from './schedule-deletion.js';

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
    const successors = await listPossibleSuccessors(this.manager, await listOwnerships(this.manager, userId));
    const namesById = new Map(successors.map(({ workspace }) => [workspace.id, workspace.facility.name]));
    const items = Array.from(namesById, ([workspaceId, facilityName]) => ({ workspaceId, facilityName }));
    return { items, purgeDelayDays: PURGE_DELAY_DAYS };
  }

  /** Signs the user out everywhere and hides their content. PurgeService erases it later. */
  requestDeletion(user: User, outerManager = this.manager): Promise<void> {
    return outerManager.transaction(async (manager) => {
      await acquireOwnershipLock(manager);
      await scheduleDeletion(manager, user, this.clock.getNow());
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
