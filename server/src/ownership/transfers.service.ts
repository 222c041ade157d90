import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { acquireOwnershipLock } from '../claims/ownership-lock.js';
import { Clock } from '../common/clock.js';
import { JobsService, type JobQueue } from '../jobs/jobs.service.js';
import { MailTransport } from '../mail/mail-transport.js';
import { Membership } from '../members/membership.entity.js';
import { transferOwnership } from './ownership-changes.js';
import { buildTransferMail } from './transfer.mail.js';

@Injectable()
export class TransfersService {
  private readonly mailQueue: JobQueue<{ membershipId: string }>;

  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly mailTransport: MailTransport,
    jobsService: JobsService,
  ) {
    this.mailQueue = jobsService.createQueue({
      name: 'send-transfer-mail',
      handle: ({ membershipId }) => this.sendTransferMail(membershipId),
    });
  }

  transferOwnership(userId: string, owner: Membership, membershipId: string): Promise<void> {
    return this.manager.transaction(async (manager) => {
      await acquireOwnershipLock(manager);
      await transferOwnership(manager, { userId, owner, membershipId }, this.clock.getToday());
      await this.mailQueue.enqueue(manager, { membershipId });
    });
  }

  private async sendTransferMail(id: string): Promise<void> {
    const membership = await this.manager.findOne(Membership, {
      where: { id },
      relations: { user: true, workspace: { facility: true } },
    });
    if (!membership?.user) return;
    const { user, workspace } = membership;
    await this.mailTransport.sendMail({ to: user.email, ...buildTransferMail(user.language, workspace.facility.name) });
  }
}
