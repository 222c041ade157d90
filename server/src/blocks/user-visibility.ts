import { buildNotReportedSql } from '../reports/report-visibility.js';

/**
 * SQL that is true when the user `:viewerId` may see content of the joined user `userAlias`: that account is neither
 * suspended nor awaiting deletion, neither has blocked the other, and the viewer has not reported it.
 */
export function buildVisibleUserSql(userAlias: string): string {
  return `${userAlias}.suspended_at IS NULL
    AND ${userAlias}.deletion_requested_at IS NULL
    AND ${userAlias}.id <> ALL (ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = :viewerId))
    AND ${userAlias}.id <> ALL (ARRAY(SELECT blocker_id FROM blocks WHERE blocked_id = :viewerId))
    AND ${buildNotReportedSql('user', `${userAlias}.id`)}`;
}
