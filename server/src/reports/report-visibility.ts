import type { ReportTargetType } from './report.entity.js';

/**
 * SQL that is true unless the user `:viewerId` has reported the target whose id is `targetIdSql`. The array is read once
 * per query. NOT EXISTS would add a join, and each join multiplies the planning time.
 */
export function buildNotReportedSql(targetType: ReportTargetType, targetIdSql: string): string {
  return `(CAST(${targetIdSql} AS text) <> ALL (ARRAY(
    SELECT target_id FROM reports WHERE reporter_id = :viewerId AND target_type = '${targetType}'
  )))`;
}
