import type { EntityManager } from 'typeorm';
import { buildVisibleUserSql } from '../blocks/user-visibility.js';
import type { Facility } from '../directory/facility.entity.js';
import { Membership } from '../members/membership.entity.js';
import { createVisiblePostsQuery } from '../network/visible-posts.js';
import { RoomPost } from '../rooms/room-post.entity.js';
import type { ThreadSource, Topic } from './topic.js';

interface Recipient {
  userId: string;
  facility: Facility;
  room: Topic['room'];
}

type RecipientFinder = (manager: EntityManager, viewerId: string, sourceId: string) => Promise<Recipient | null>;

const findRoomAuthor: RecipientFinder = async (manager, viewerId, id) => {
  const roomPost = await manager
    .createQueryBuilder(RoomPost, 'room_post')
    .innerJoinAndSelect('room_post.facility', 'facility')
    .innerJoin('room_post.author', 'author')
    .where({ id, isHidden: false })
    .andWhere(buildVisibleUserSql('author'), { viewerId })
    .getOne();
  if (!roomPost) return null;
  const { authorId, facility, roomType, monthlyRate } = roomPost;
  return { userId: authorId, facility, room: { roomType, monthlyRate } };
};

const findPostAuthor: RecipientFinder = async (manager, viewerId, id) => {
  const post = await createVisiblePostsQuery(manager, viewerId).andWhere({ id }).getOne();
  return post && { userId: post.authorId, facility: post.workspace.facility, room: null };
};

const findFacilityOwner: RecipientFinder = async (manager, viewerId, facilityId) => {
  const membership = await manager
    .createQueryBuilder(Membership, 'membership')
    .innerJoinAndSelect('membership.workspace', 'workspace', 'workspace.archived_at IS NULL')
    .innerJoinAndSelect('workspace.facility', 'facility', 'facility.id = :facilityId', { facilityId })
    .innerJoin('membership.user', 'owner')
    .where({ role: 'owner', status: 'active' })
    .andWhere(buildVisibleUserSql('owner'), { viewerId })
    .getOne();
  return membership?.userId ? { userId: membership.userId, facility: membership.workspace.facility, room: null } : null;
};

const FINDERS = { room: findRoomAuthor, post: findPostAuthor, facility: findFacilityOwner };

/** Returns the user behind `source`, or null when `viewerId` cannot reach anyone through it. */
export function findRecipient(manager: EntityManager, viewerId: string, { sourceType, sourceId }: ThreadSource) {
  return FINDERS[sourceType](manager, viewerId, sourceId);
}
