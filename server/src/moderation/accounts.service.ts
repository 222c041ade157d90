import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { SessionsService } from '../auth/sessions.service.js';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { User } from '../users/user.entity.js';
import { assertNotOwnCase, createAlreadyDecidedError } from './case-rules.js';
import { mapAccount, type AccountLookupResult } from './cases.schemas.js';
import type { AccountDecision } from './decisions.schemas.js';
import { DecisionsService } from './decisions.service.js';

@Injectable()
export class AccountsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly decisionsService: DecisionsService,
    private readonly sessionsService: SessionsService,
  ) {}

  async lookUpAccount(email: string): Promise<AccountLookupResult> {
    const user = await this.manager.findOneBy(User, { email });
    return { account: user && mapAccount(user) };
  }

  decideAccount(moderatorId: string, userId: string, { action }: AccountDecision): Promise<void> {
    return this.decisionsService.runDecision(moderatorId, async (manager) => {
      const user = await manager.findOneBy(User, { id: userId });
      if (!user) throw new NotFoundError('User', userId);
      assertNotOwnCase(userId === moderatorId);
      const actionsInEffect = [
        user.suspendedAt ? 'account_suspended' : 'account_reinstated',
        user.aiEligible ? 'ai_enabled' : 'ai_disabled',
      ];
      if (actionsInEffect.includes(action)) throw createAlreadyDecidedError(userId);

      if (action === 'account_suspended') await this.suspendUser(manager, userId);
      else if (action === 'account_reinstated') await manager.update(User, { id: userId }, { suspendedAt: null });
      else await manager.update(User, { id: userId }, { aiEligible: action === 'ai_enabled' });
      return { logEntry: { action, subjectId: userId } };
    });
  }

  async suspendUser(manager: EntityManager, userId: string): Promise<void> {
    await manager.update(User, { id: userId }, { suspendedAt: this.clock.getNow() });
    await this.sessionsService.revokeUserSessions(userId, manager);
  }
}
