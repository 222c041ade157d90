import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { z } from 'zod';
import { buildVisibleUserSql } from '../blocks/user-visibility.js';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { buildPage, decodeCursor, PAGE_SIZE, timestampSortKeySchema, type PageQuery } from '../common/pagination.js';
import { queryRows } from '../database/query-rows.js';
import { buildIsoTimestampSql } from '../database/timestamp-sql.js';
import { mapFacility } from '../directory/directory.schemas.js';
import { FACILITY_JSON_SQL, type FacilityJson } from '../directory/facility-json.js';
import { buildNotReportedSql } from '../reports/report-visibility.js';
import { IS_OPEN_POST_SQL } from './room-eligibility.js';
import { ROOM_POST_STATUSES } from './room-post.entity.js';
import type { RoomBoardQuery, RoomPostPage, RoomPostResponse } from './rooms.schemas.js';

const ownPostSortKeySchema = z
  .string()
  .transform((sortKey) => sortKey.split(' '))
  .pipe(z.tuple([z.enum(ROOM_POST_STATUSES), timestampSortKeySchema]));

const NEWEST_FIRST_SQL = 'post.updated_at DESC, post.id DESC';

const SELECT_POSTS_SQL = `SELECT post.id, ${FACILITY_JSON_SQL} AS facility,
    json_build_object('id', author.id, 'displayName', author.display_name) AS author,
    post.room_type AS "roomType", post.count, post.monthly_rate AS "monthlyRate",
    to_char(post.available_from, 'YYYY-MM-DD') AS "availableFrom", post.notes,
    CASE WHEN ${IS_OPEN_POST_SQL} THEN 'open' ELSE 'closed' END AS status,
    post.is_hidden AS "isHidden", ${buildIsoTimestampSql('post.updated_at')} AS "updatedAt"
  FROM room_posts post
  JOIN facilities facility ON facility.id = post.facility_id
  JOIN users author ON author.id = post.author_id`;

interface PostRow extends Omit<RoomPostResponse, 'facility'> {
  facility: FacilityJson;
}

interface PostsQuery {
  /** Joined by AND. An unset condition is left out. */
  conditions: (string | false | undefined)[];
  parameters: object;
  orderSql?: string;
}

/** Reads room posts. A post whose eligibility has ended reads as closed, whatever its stored status. */
@Injectable()
export class RoomBoardService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  /** The most recently updated first. */
  async listOpenPosts(viewerId: string, { county, roomType, maxRate, cursor }: RoomBoardQuery): Promise<RoomPostPage> {
    const lastRow = cursor ? decodeCursor(cursor, timestampSortKeySchema) : undefined;
    const posts = await this.readPosts({
      conditions: [
        'NOT post.is_hidden',
        IS_OPEN_POST_SQL,
        buildVisibleUserSql('author'),
        buildNotReportedSql('room', 'post.id'),
        county && 'post.county = :county',
        roomType && 'post.room_type = :roomType',
        maxRate !== undefined && 'post.monthly_rate BETWEEN 1 AND :maxRate',
        lastRow && '(post.updated_at, post.id) < (:sortKey, :id)',
      ],
      parameters: { viewerId, county, roomType, maxRate, ...lastRow },
    });
    return buildPage(posts, ({ updatedAt }) => updatedAt);
  }

  /** Open posts first, then the most recently updated. */
  async listOwnPosts(authorId: string, { cursor }: PageQuery): Promise<RoomPostPage> {
    const lastRow = cursor ? decodeCursor(cursor, ownPostSortKeySchema) : undefined;
    const posts = await this.readPosts({
      conditions: [
        'post.author_id = :authorId',
        lastRow && `(${IS_OPEN_POST_SQL}, post.updated_at, post.id) < (:isOpen, :updatedAt, :id)`,
      ],
      parameters: { authorId, isOpen: lastRow?.sortKey[0] === 'open', updatedAt: lastRow?.sortKey[1], id: lastRow?.id },
      orderSql: `${IS_OPEN_POST_SQL} DESC, ${NEWEST_FIRST_SQL}`,
    });
    return buildPage(posts, ({ status, updatedAt }) => `${status} ${updatedAt}`);
  }

  async getOwnPost(authorId: string, id: string, manager = this.manager): Promise<RoomPostResponse> {
    const query = { conditions: ['post.id = :id', 'post.author_id = :authorId'], parameters: { id, authorId } };
    const [post] = await this.readPosts(query, manager);
    if (!post) throw new NotFoundError('RoomPost', id);
    return post;
  }

  private async readPosts(query: PostsQuery, manager = this.manager): Promise<RoomPostResponse[]> {
    const { conditions, parameters, orderSql = NEWEST_FIRST_SQL } = query;
    const today = this.clock.getToday();
    const rows = await queryRows<PostRow>(
      manager,
      `${SELECT_POSTS_SQL} WHERE ${conditions.filter(Boolean).join(' AND ')} ORDER BY ${orderSql} LIMIT ${PAGE_SIZE + 1}`,
      { ...parameters, today },
    );
    return rows.map((row) => ({ ...row, facility: mapFacility(row.facility, today) }));
  }
}
