import { Injectable } from '@nestjs/common';
import { Between, EntityManager, type SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';
import { buildVisibleUserSql } from '../blocks/user-visibility.js';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import {
  applyNewestFirstPage,
  buildPage,
  decodeCursor,
  PAGE_SIZE,
  timestampSortKeySchema,
  type PageQuery,
} from '../common/pagination.js';
import { mapFacility } from '../directory/directory.schemas.js';
import { buildNotReportedSql } from '../reports/report-visibility.js';
import { IS_OPEN_POST_SQL } from './room-eligibility.js';
import { ROOM_POST_STATUSES, RoomPost } from './room-post.entity.js';
import type { RoomBoardQuery, RoomPostPage, RoomPostResponse } from './rooms.schemas.js';

const ownPostSortKeySchema = z
  .string()
  .transform((sortKey) => sortKey.split(' '))
  .pipe(z.tuple([z.enum(ROOM_POST_STATUSES), timestampSortKeySchema]));

/** Reads room posts. A post whose eligibility has ended reads as closed, whatever its stored status. */
@Injectable()
export class RoomBoardService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  /** The most recently updated first. */
  async listOpenPosts(viewerId: string, { county, roomType, maxRate, cursor }: RoomBoardQuery): Promise<RoomPostPage> {
    const builder = this.createPostsQuery(this.manager)
      .where({ isHidden: false, ...(roomType && { roomType }), ...(maxRate && { monthlyRate: Between(1, maxRate) }) })
      .andWhere(IS_OPEN_POST_SQL)
      .andWhere(buildVisibleUserSql('author'), { viewerId })
      .andWhere(buildNotReportedSql('room', 'post.id'));
    if (county) builder.andWhere('facility.county = :county', { county });
    applyNewestFirstPage(builder, ['post.updated_at', 'post.id'], cursor);
    return buildPage(await this.readPosts(builder), ({ updatedAt }) => updatedAt);
  }

  /** Open posts first, then the most recently updated. */
  async listOwnPosts(authorId: string, { cursor }: PageQuery): Promise<RoomPostPage> {
    const builder = this.createPostsQuery(this.manager)
      .where({ authorId })
      .orderBy({ is_open: 'DESC', 'post.updatedAt': 'DESC', 'post.id': 'DESC' });
    if (cursor) {
      const { sortKey, id } = decodeCursor(cursor, ownPostSortKeySchema);
      const lastRow = { isOpen: sortKey[0] === 'open', updatedAt: sortKey[1], id };
      builder.andWhere(`(${IS_OPEN_POST_SQL}, post.updated_at, post.id) < (:isOpen, :updatedAt, :id)`, lastRow);
    }
    return buildPage(await this.readPosts(builder), ({ status, updatedAt }) => `${status} ${updatedAt}`);
  }

  async getOwnPost(authorId: string, id: string, manager = this.manager): Promise<RoomPostResponse> {
    const [post] = await this.readPosts(this.createPostsQuery(manager).where({ id, authorId }));
    if (!post) throw new NotFoundError('RoomPost', id);
    return post;
  }

  private createPostsQuery(manager: EntityManager) {
    return manager
      .createQueryBuilder(RoomPost, 'post')
      .innerJoinAndSelect('post.facility', 'facility')
      .innerJoin('post.author', 'author')
      .addSelect(['author.id', 'author.displayName'])
      .addSelect(IS_OPEN_POST_SQL, 'is_open')
      .setParameter('today', this.clock.getToday())
      .limit(PAGE_SIZE + 1);
  }

  private async readPosts(builder: SelectQueryBuilder<RoomPost>): Promise<RoomPostResponse[]> {
    const today = this.clock.getToday();
    const { entities: posts, raw: rows } = await builder.getRawAndEntities<{ is_open: boolean }>();
    return posts.map((post, index) => ({
      id: post.id,
      facility: mapFacility(post.facility, today),
      author: { id: post.authorId, displayName: post.author.displayName },
      roomType: post.roomType,
      count: post.count,
      monthlyRate: post.monthlyRate,
      availableFrom: post.availableFrom,
      notes: post.notes,
      status: rows[index]?.is_open ? 'open' : 'closed',
      isHidden: post.isHidden,
      updatedAt: post.updatedAt.toISOString(),
    }));
  }
}
