import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { buildPage, decodeCursor, PAGE_SIZE, timestampSortKeySchema } from '../common/pagination.js';
import type { CaseCounts, CaseKind, CasePage, CaseQuery } from './cases.schemas.js';

type CaseRow = Omit<CasePage['items'][number], 'createdAt'> & { createdAt: Date };

/** Requests with equal `groupColumn` form one case. The requests of an account awaiting deletion are left out. */
function buildRequestCasesSql(tableName: string, groupColumn: 'facility_id' | 'id'): string {
  return `SELECT DISTINCT ON (request.${groupColumn})
      request.id, request.created_at, facility_id, user_id, NULL AS target_type, NULL AS reason,
      count(*) OVER (PARTITION BY request.${groupColumn}) AS submission_count
    FROM ${tableName} request
    WHERE status = 'pending' AND user_id NOT IN (SELECT id FROM users WHERE deletion_requested_at IS NOT NULL)
    ORDER BY request.${groupColumn}, request.created_at, request.id`;
}

/** One row per open case, with the values of its oldest submission. */
const CASES_SQL: Record<CaseKind, string> = {
  claim: buildRequestCasesSql('claims', 'facility_id'),
  license_check: buildRequestCasesSql('license_checks', 'id'),
  listing_request: buildRequestCasesSql('listing_access_requests', 'id'),
  report: `SELECT DISTINCT ON (target_type, target_id)
      id, created_at, NULL::uuid AS facility_id, author_id AS user_id, target_type, reason,
      count(*) OVER (PARTITION BY target_type, target_id) AS submission_count
    FROM reports WHERE status = 'open'
    ORDER BY target_type, target_id, created_at, id`,
};

@Injectable()
export class ReviewQueueService {
  constructor(private readonly manager: EntityManager) {}

  async countCases(): Promise<CaseCounts> {
    const columns = Object.entries(CASES_SQL).map(
      ([kind, sql]) => `(SELECT count(*)::int FROM (${sql}) cases) AS ${kind}`,
    );
    const [counts] = await this.manager.query<[CaseCounts]>(`SELECT ${columns.join()}`);
    return counts;
  }

  /** Oldest first. */
  async listCases({ kind, cursor }: CaseQuery): Promise<CasePage> {
    const position = cursor ? decodeCursor(cursor, timestampSortKeySchema) : undefined;
    const rows = await this.manager.query<CaseRow[]>(
      `SELECT cases.id, cases.created_at AS "createdAt", facilities.name AS "facilityName",
         users.display_name AS "userName", target_type AS "targetType", reason, submission_count::int AS "submissionCount"
       FROM (
         SELECT * FROM (${CASES_SQL[kind]}) open_cases
         WHERE $1::timestamptz IS NULL OR (created_at, id) > ($1, $2::uuid)
         ORDER BY created_at, id LIMIT ${PAGE_SIZE + 1}
       ) cases
       LEFT JOIN facilities ON facilities.id = facility_id
       LEFT JOIN users ON users.id = user_id
       ORDER BY cases.created_at, cases.id`,
      [position?.sortKey, position?.id],
    );
    const items = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
    return buildPage(items, ({ createdAt }) => createdAt);
  }
}
