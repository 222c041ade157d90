import type { ReportTargetType } from './report.entity.js';

/** SQL that is true unless the user `:viewerId` has reported the target whose id is `targetIdSql`. */
export function buildNotReportedSql(targetType: ReportTargetType, targetIdSql: string): string {
  return `NOT EXISTS (
    SELECT 1 FROM reports
    WHERE reporter_id = :viewerId AND target_type = '${targetType}' AND target_id = CAST(${targetIdSql} AS text)
  )`;
}
