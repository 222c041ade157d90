import { Injectable } from '@nestjs/common';
import { EntityManager, Not } from 'typeorm';
import { acquireOwnershipLock } from '../claims/ownership-lock.js';
import { ConflictError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { JobsService, type JobQueue } from '../jobs/jobs.service.js';
import { MailTransport } from '../mail/mail-transport.js';
import { Membership } from '../members/membership.entity.js';
import { lockWorkspaceAs } from '../members/workspace-lock.js';
import { Workspace } from '../members/workspace.entity.js';
import { lockAvailableUser } from './ownership-changes.js';
import { revokeClaim } from './revoke-claim.js';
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
    const { workspaceId } = owner;
    return this.manager.transaction(async (manager) => {
      await acquireOwnershipLock(manager);
      await lockWorkspaceAs(manager, owner);
      const successor = await manager.findOneBy(Membership, {
        id: membershipId,
        workspaceId,
        role: Not('owner'),
        status: 'active',
      });
      if (!successor?.userId) {
        throw new ConflictError('successor_not_active', `membershipId ${membershipId} is not another active member`);
      }
      await lockAvailableUser(manager, successor.userId);

      await manager.update(Membership, { id: owner.id }, { role: 'manager' });
      await manager.update(Membership, { id: successor.id }, { role: 'owner' });
      const { facilityId } = await manager.findOneByOrFail(Workspace, { id: workspaceId });
      await revokeClaim(manager, { facilityId, userId }, this.clock.getToday());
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
