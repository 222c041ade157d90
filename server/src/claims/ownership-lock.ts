import type { EntityManager } from 'typeorm';
import { acquireTransactionLock } from '../database/advisory-lock.js';

/**
 * Serializes claims, moderation decisions, transfers, revocations and account deletions. Each writes users, claims,
 * workspaces and memberships in its own order, and all are rare, so one lock, taken before any row lock, rules out
 * deadlocks.
 */
export function acquireOwnershipLock(manager: EntityManager): Promise<void> {
  return acquireTransactionLock(manager, 'ownership');
}
