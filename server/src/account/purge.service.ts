import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { EntityManager, In, IsNull, LessThanOrEqual, Not } from 'typeorm';
import { SignInCode } from '../auth/sign-in-code.entity.js';
import { acquireOwnershipLock } from '../claims/ownership-lock.js';
import { Clock } from '../common/clock.js';
import { JobsService } from '../jobs/jobs.service.js';
import { Membership } from '../members/membership.entity.js';
import { Workspace } from '../members/workspace.entity.js';
import { User } from '../users/user.entity.js';

export const PURGE_DELAY_DAYS = 14;

@Injectable()
export class PurgeService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    jobsService: JobsService,
  ) {
    jobsService.createQueue({
      name: 'purge-deleted-accounts',
      schedule: '20 * * * *',
      handle: () => this.purgeDueAccounts(),
    });
  }

  private async purgeDueAccounts(): Promise<void> {
    const isDue = { deletionRequestedAt: LessThanOrEqual(subHours(this.clock.getNow(), PURGE_DELAY_DAYS * 24)) };
    for (const { id } of await this.manager.findBy(User, isDue)) {
      await this.manager.transaction(async (manager) => {
        await acquireOwnershipLock(manager);
        // Read again under a lock: the user may have cancelled since the first query.
        const user = await manager.findOne(User, { where: { id, ...isDue }, lock: { mode: 'pessimistic_write' } });
        if (user) await this.purgeAccount(manager, user);
      });
    }
  }

  /** Foreign keys cascade to the user's own rows, and set the user id in facility history to null. */
  private async purgeAccount(manager: EntityManager, { id: userId, email }: User): Promise<void> {
    const ownerships = await manager.findBy(Membership, [
      { userId, role: 'owner', status: 'active' },
      { userId, role: 'owner', workspace: { archivedAt: Not(IsNull()) } },
    ]);
    await manager.delete(Workspace, { id: In(ownerships.map(({ workspaceId }) => workspaceId)) });
    await manager.delete(Membership, { invitedEmail: email });
    await manager.delete(SignInCode, { email });
    await manager.delete(User, { id: userId });
  }
}
