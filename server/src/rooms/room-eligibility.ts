import type { EntityManager } from 'typeorm';
import { buildLicenseExpiresSql } from '../directory/facility.entity.js';
import { RoomPost } from './room-post.entity.js';

/** SQL that is true when the user `userIdSql` has the confirmed claim on the facility `facilityAlias`. */
export function buildConfirmedClaimSql(facilityAlias: string, userIdSql: string): string {
  return `EXISTS (
    SELECT 1 FROM claims confirmed_claim
    WHERE confirmed_claim.facility_id = ${facilityAlias}.id
      AND confirmed_claim.user_id = ${userIdSql}
      AND confirmed_claim.status = 'confirmed')`;
}

/**
 * SQL for the reason code that stops `userIdSql` from posting rooms for the facility `facilityAlias`, or NULL when the
 * user is eligible. Reads the parameter `:today`.
 */
export function buildIneligibilityReasonSql(facilityAlias: string, userIdSql: string): string {
  return `CASE
    WHEN NOT ${buildConfirmedClaimSql(facilityAlias, userIdSql)} THEN 'claim_required'
    WHEN ${facilityAlias}.license_status <> 'active' THEN 'license_inactive'
    WHEN (${buildLicenseExpiresSql(facilityAlias)} >= :today) IS NOT TRUE THEN 'license_expired'
  END`;
}

/**
 * SQL that is true when the joined room post `post` of `facility` reads as open. Reads the parameter `:today`. Without
 * the subquery, the planner expects IS NULL to be rare, and sorts every open post instead of using the index.
 */
export const IS_OPEN_POST_SQL = `(post.status = 'open'
  AND (SELECT ${buildIneligibilityReasonSql('facility', 'post.author_id')} IS NULL))`;

/**
 * Stores the closure of every open post whose eligibility has ended. Call it before any write to a license, so that a
 * renewal does not reopen a post, and after any write that ends eligibility.
 */
export async function closeIneligibleRoomPosts(manager: EntityManager, today: string, facilityId?: string) {
  // In an UPDATE, TypeORM rewrites the alias `facility` to the column of RoomPost's relation of that name.
  const query = manager
    .createQueryBuilder()
    .update(RoomPost)
    .set({ status: 'closed' })
    .where({ status: 'open', ...(facilityId && { facilityId }) })
    .andWhere(
      `EXISTS (
        SELECT 1 FROM facilities post_facility
        WHERE post_facility.id = room_posts.facility_id
          AND ${buildIneligibilityReasonSql('post_facility', 'room_posts.author_id')} IS NOT NULL
      )`,
      { today },
    );
  await query.execute();
}
