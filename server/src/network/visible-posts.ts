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
    .innerJoinAndSelect('post.author', 'author')
    .innerJoinAndSelect('post.workspace', 'workspace')
    .innerJoinAndSelect('workspace.facility', 'facility')
    .where({ isHidden: false })
    .andWhere(
      `EXISTS (
        SELECT 1 FROM memberships
        WHERE workspace_id = post.workspace_id AND user_id = post.author_id AND role = 'owner' AND status = 'active'
      )`,
    )
    .andWhere(buildVisibleUserSql('author'), { viewerId })
    .andWhere(buildNotReportedSql('post', 'post.id'));
}
