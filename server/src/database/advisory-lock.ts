import type { EntityManager } from 'typeorm';

/** Serializes transactions on `lockKey` across server instances, where no row exists to lock. Released at commit. */
export async function acquireTransactionLock(manager: EntityManager, lockKey: string): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockKey]);
}
