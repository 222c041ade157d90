import type { EntityManager } from 'typeorm';
import { buildVisibleUserSql } from '../blocks/user-visibility.js';
import { buildNotReportedSql } from '../reports/report-visibility.js';
import { NetworkPost } from './network-post.entity.js';

/**
 * Selects the posts that `viewerId` may see, with the aliases `post`, `author` and `facility`. A post speaks for its
 * facility, so it shows only while its author is the owner.
 */
export function createVisiblePostsQuery(manager: EntityManager, viewerId: string) {
  return manager
    .createQueryBuilder(NetworkPost, 'post')
    .innerJoin('post.author', 'author')
    .innerJoin('post.workspace', 'workspace', 'workspace.archived_at IS NULL')
    .innerJoin('workspace.facility', 'facility')
    .addSelect(['author.id', 'author.displayName', 'workspace.id'])
    .addSelect(['facility.id', 'facility.name', 'facility.city', 'facility.licenseNumber'])
    .where({ isHidden: false })
    .andWhere(
      // As a join, this check is estimated to drop nearly every post, and the planner then sorts the whole table.
      `(SELECT user_id = post.author_id FROM memberships
        WHERE workspace_id = post.workspace_id AND role = 'owner' AND status = 'active')`,
    )
    .andWhere(buildVisibleUserSql('author'), { viewerId })
    .andWhere(buildNotReportedSql('post', 'post.id'));
}
