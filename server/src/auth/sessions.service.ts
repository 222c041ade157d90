import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { EntityManager, LessThanOrEqual } from 'typeorm';
import { Clock } from '../common/clock.js';
import { JobsService } from '../jobs/jobs.service.js';
import { Session } from './session.entity.js';

const IDLE_TIMEOUT_HOURS = 90 * 24;
const LAST_USE_RESOLUTION_HOURS = 24;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    jobsService: JobsService,
  ) {
    jobsService.createQueue({
      name: 'delete-idle-sessions',
      schedule: '10 8 * * *',
      handle: () => this.deleteIdleSessions(),
    });
  }

  /** Returns the new session's token. Only its hash is stored. */
  async createSession(manager: EntityManager, userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await manager.insert(Session, { tokenHash: hashToken(token), userId, lastUsedAt: this.clock.getNow() });
    return token;
  }

  /** Returns the session of `token` with its user, or null when it is unknown, idle for too long or suspended. */
  async findSession(token: string): Promise<Session | null> {
    const now = this.clock.getNow();
    const tokenHash = hashToken(token);
    const session = await this.manager
      .createQueryBuilder(Session, 'session')
      .innerJoinAndSelect('session.user', 'user')
      .where({ tokenHash })
      .getOne();
    if (!session || session.user.suspendedAt || session.lastUsedAt <= subHours(now, IDLE_TIMEOUT_HOURS)) return null;
    if (session.lastUsedAt <= subHours(now, LAST_USE_RESOLUTION_HOURS)) {
      await this.manager.update(Session, { tokenHash }, { lastUsedAt: now });
    }
    return session;
  }

  async revokeSession({ tokenHash }: Session): Promise<void> {
    await this.manager.delete(Session, { tokenHash });
  }

  async revokeUserSessions(userId: string, manager = this.manager): Promise<void> {
    await manager.delete(Session, { userId });
  }

  private async deleteIdleSessions(): Promise<void> {
    const cutoff = subHours(this.clock.getNow(), IDLE_TIMEOUT_HOURS);
    await this.manager.delete(Session, { lastUsedAt: LessThanOrEqual(cutoff) });
  }
}
