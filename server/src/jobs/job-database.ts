import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type PgBoss from 'pg-boss';
import { isConnectionError } from '../database/connection-error.js';

const RETRY_DELAY_MS = 1000;

/**
 * The connection pool of pg-boss. A statement waits while the database is unreachable, so that a job that finishes
 * during an outage is recorded afterwards and does not run again.
 */
export class JobDatabase implements PgBoss.Db {
  private readonly pool: pg.Pool;
  private readonly pendingQueries = new Set<Promise<unknown>>();
  private shouldRetry = true;

  constructor(connectionString: string, onIdleConnectionError: (error: Error) => void) {
    this.pool = new pg.Pool({ connectionString, application_name: 'pgboss', max: 3, connectionTimeoutMillis: 10_000 });
    this.pool.on('error', onIdleConnectionError);
  }

  async executeSql(sql: string, values: unknown[]): Promise<{ rows: unknown[] }> {
    // Like the pool of pg-boss itself, a closed one ignores the late statements of a worker that is stopping.
    if (this.pool.ending) return { rows: [] };
    const query = this.queryWithRetry(sql, values);
    this.pendingQueries.add(query);
    return query.finally(() => this.pendingQueries.delete(query));
  }

  /** Keeps an outage from blocking a shutdown. */
  stopRetrying(): void {
    this.shouldRetry = false;
  }

  /** Waits for the pending statements, because pg-boss does not await the one that completes a job. */
  async close(): Promise<void> {
    while (this.pendingQueries.size > 0) await Promise.allSettled(this.pendingQueries);
    if (!this.pool.ending) await this.pool.end();
  }

  private async queryWithRetry(sql: string, values: unknown[]): Promise<pg.QueryResult> {
    for (;;) {
      try {
        return await this.pool.query(sql, values);
      } catch (error) {
        if (!this.shouldRetry || !isConnectionError(error)) throw error;
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  }
}
