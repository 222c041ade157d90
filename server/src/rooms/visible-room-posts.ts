import type { EntityManager } from 'typeorm';
import { buildVisibleUserSql } from '../blocks/user-visibility.js';
import { RoomPost } from './room-post.entity.js';

/** Selects the room posts, open or closed, that `viewerId` may see, with the aliases `post`, `author` and `facility`. */
export function createVisibleRoomPostsQuery(manager: EntityManager, viewerId: string) {
  return manager
    .createQueryBuilder(RoomPost, 'post')
    .innerJoinAndSelect('post.facility', 'facility')
    .innerJoin('post.author', 'author')
    .where({ isHidden: false })
    .andWhere(buildVisibleUserSql('author'), { viewerId });
}
