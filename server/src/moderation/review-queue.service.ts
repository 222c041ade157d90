import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { buildPage, decodeCursor, PAGE_SIZE, timestampSortKeySchema } from '../common/pagination.js';
import type { CaseCounts, CaseKind, CasePage, CaseQuery } from './cases.schemas.js';

type CaseRow = Omit<CasePage['items'][number], 'createdAt'> & { createdAt: Date };

const MAX_CASE_COUNT = 100;

interface CaseSource {
  /** SQL for the open submissions. */
  submissionsSql: string;
  /** Submissions with equal values in these columns form one case. An index starts with them. */
  groupColumns: string[];
}

/** The requests of an account awaiting deletion are left out. */
function buildOpenRequestsSql(tableName: string): string {
  return `SELECT id, created_at, facility_id, user_id, NULL AS target_type, NULL AS reason FROM ${tableName}
    WHERE status = 'pending' AND user_id <> ALL (ARRAY(SELECT id FROM users WHERE deletion_requested_at IS NOT NULL))`;
}

const CASE_SOURCES: Record<CaseKind, CaseSource> = {
  claim: { submissionsSql: buildOpenRequestsSql('claims'), groupColumns: ['facility_id'] },
  license_check: { submissionsSql: buildOpenRequestsSql('license_checks'), groupColumns: ['created_at', 'id'] },
  listing_request: {
    submissionsSql: buildOpenRequestsSql('listing_access_requests'),
    groupColumns: ['created_at', 'id'],
  },
  report: {
    submissionsSql: `SELECT id, created_at, NULL::uuid AS facility_id, author_id AS user_id, target_type, target_id, reason
      FROM reports WHERE status = 'open'`,
    groupColumns: ['target_type', 'target_id'],
  },
};

/**
 * SQL for the oldest submission of each case, ending in a WHERE clause. With the comparison outside the subquery, the
 * planner expects few rows, and sorts every open submission instead of using the index.
 */
function buildCasesSql({ submissionsSql, groupColumns }: CaseSource): string {
  const groupSql = `FROM (${submissionsSql}) sibling
    WHERE ${groupColumns.map((column) => `sibling.${column} = submission.${column}`).join(' AND ')}`;
  return `SELECT submission.*, (SELECT count(*)::int ${groupSql}) AS submission_count
    FROM (${submissionsSql}) submission
    WHERE (SELECT sibling.id = submission.id ${groupSql} ORDER BY sibling.created_at, sibling.id LIMIT 1)`;
}

@Injectable()
export class ReviewQueueService {
  constructor(private readonly manager: EntityManager) {}

  async countCases(): Promise<CaseCounts> {
    const columns = Object.entries(CASE_SOURCES).map(
      ([kind, { submissionsSql, groupColumns }]) => `(SELECT count(*)::int FROM (
        SELECT DISTINCT ${groupColumns.join()} FROM (${submissionsSql}) submission
        ORDER BY ${groupColumns.join()} LIMIT ${MAX_CASE_COUNT}
      ) cases) AS ${kind}`,
    );
    const [counts] = await this.manager.query<[CaseCounts]>(`SELECT ${columns.join()}`);
    return counts;
  }

  /** Oldest first. */
  async listCases({ kind, cursor }: CaseQuery): Promise<CasePage> {
    const position = cursor ? decodeCursor(cursor, timestampSortKeySchema) : undefined;
    const rows = await this.manager.query<CaseRow[]>(
      `SELECT cases.id, cases.created_at AS "createdAt", facilities.name AS "facilityName",
         users.display_name AS "userName", target_type AS "targetType", reason, submission_count AS "submissionCount"
       FROM (
         ${buildCasesSql(CASE_SOURCES[kind])} AND ($1::timestamptz IS NULL OR (created_at, id) > ($1, $2::uuid))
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
