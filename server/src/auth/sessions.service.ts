import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { EntityManager, LessThanOrEqual } from 'typeorm';
import { Clock } from '../common/clock.js';
import { JobsService } from '../jobs/jobs.service.js';
import { User } from '../users/user.entity.js';
import { Session } from './session.entity.js';

const IDLE_TIMEOUT_HOURS = 90 * 24;
const LAST_USE_RESOLUTION_HOURS = 24;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Every request runs this query, so it is built once and its row is not hydrated. */
function buildSessionSql(manager: EntityManager): string {
  const userColumns = manager.dataSource
    .getMetadata(User)
    .columns.map(({ databaseName, propertyName }) => `users.${databaseName} AS "${propertyName}"`);
  return `SELECT sessions.last_used_at AS "lastUsedAt", ${userColumns.join(', ')}
    FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.token_hash = $1`;
}

@Injectable()
export class SessionsService {
  private readonly sessionSql: string;

  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    jobsService: JobsService,
  ) {
    this.sessionSql = buildSessionSql(manager);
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
    const [row] = await this.manager.query<(User & Pick<Session, 'lastUsedAt'>)[]>(this.sessionSql, [tokenHash]);
    if (!row) return null;
    const { lastUsedAt, ...user } = row;
    if (user.suspendedAt || lastUsedAt <= subHours(now, IDLE_TIMEOUT_HOURS)) return null;
    if (lastUsedAt <= subHours(now, LAST_USE_RESOLUTION_HOURS)) {
      await this.manager.update(Session, { tokenHash }, { lastUsedAt: now });
    }
    return { tokenHash, userId: user.id, user, lastUsedAt };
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
