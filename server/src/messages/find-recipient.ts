import type { EntityManager } from 'typeorm';
import { buildVisibleUserSql } from '../blocks/user-visibility.js';
import type { Facility } from '../directory/facility.entity.js';
import { Membership } from '../members/membership.entity.js';
import { createVisiblePostsQuery } from '../network/visible-posts.js';
import { buildConfirmedClaimSql } from '../rooms/room-eligibility.js';
import { createVisibleRoomPostsQuery } from '../rooms/visible-room-posts.js';
import type { ThreadSource, ThreadTopic } from './topic.js';

interface Recipient {
  userId: string;
  facility: Pick<Facility, 'id' | 'name'>;
  room: ThreadTopic['room'];
}

type RecipientFinder = (manager: EntityManager, viewerId: string, sourceId: string) => Promise<Recipient | null>;

/** A post outlives its author's claim, after which the author no longer represents the facility. */
const findRoomAuthor: RecipientFinder = async (manager, viewerId, id) => {
  const roomPost = await createVisibleRoomPostsQuery(manager, viewerId)
    .andWhere({ id })
    .andWhere(buildConfirmedClaimSql('facility', 'post.author_id'))
    .getOne();
  if (!roomPost) return null;
  const { authorId, facility, roomType, monthlyRate } = roomPost;
  return { userId: authorId, facility, room: { roomType, monthlyRate } };
};

const findPostAuthor: RecipientFinder = async (manager, viewerId, id) => {
  const post = await createVisiblePostsQuery(manager, viewerId).andWhere({ id }).getOne();
  return post && { userId: post.authorId, facility: post.workspace.facility, room: null };
};

const findVisibleOwner: RecipientFinder = async (manager, viewerId, facilityId) => {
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

const FINDERS = { room: findRoomAuthor, post: findPostAuthor, facility: findVisibleOwner };

/** Returns the user behind `source`, or null when `viewerId` cannot reach anyone through it. */
export function findRecipient(manager: EntityManager, viewerId: string, { sourceType, sourceId }: ThreadSource) {
  return FINDERS[sourceType](manager, viewerId, sourceId);
}
