import type { EntityManager } from 'typeorm';
import { buildVisibleUserSql } from '../blocks/user-visibility.js';
import { NotFoundError } from '../common/api-error.js';
import { buildIsoTimestampSql } from '../database/timestamp-sql.js';
import { buildNotReportedSql } from '../reports/report-visibility.js';
import { User } from '../users/user.entity.js';
import { ThreadMember } from './thread-member.entity.js';
import { Thread } from './thread.entity.js';

export const MAX_UNREAD_COUNT = 100;

function buildReadableMessageSql(alias: string): string {
  return `NOT ${alias}.is_hidden AND ${buildNotReportedSql('message', `${alias}.id`)}`;
}

/** SQL for the MessageResponse of the joined row `message`, as the user `:viewerId` sees it. */
export const MESSAGE_JSON_SQL = `json_build_object(
  'id', message.id,
  'sequenceNumber', message.sequence_number,
  'isOwn', message.sender_id = :viewerId,
  'text', CASE WHEN ${buildReadableMessageSql('message')} THEN message.text END,
  'topic', message.topic,
  'sentAt', ${buildIsoTimestampSql('message.sent_at')}
)`;

/** SQL for the number of unread messages of the joined row `member`. It reads at most MAX_UNREAD_COUNT of them. */
export const UNREAD_COUNT_SQL = `(SELECT CAST(count(*) AS int) FROM (
  SELECT 1 FROM messages unread_message
  WHERE unread_message.thread_id = member.thread_id
    AND unread_message.sequence_number > member.last_read_sequence_number
    AND unread_message.sender_id <> :viewerId
    AND ${buildReadableMessageSql('unread_message')}
  LIMIT ${MAX_UNREAD_COUNT}
) unread_messages)`;

export const COUNTERPART_ID_SQL =
  'CASE WHEN thread.first_user_id = :viewerId THEN thread.second_user_id ELSE thread.first_user_id END';

/** SQL that is true when the user `:viewerId` may see the joined rows `member` and `counterpart`. */
export const IS_VISIBLE_THREAD_SQL = `member.user_id = :viewerId AND ${buildVisibleUserSql('counterpart')}`;

/** Selects the threads that `viewerId` may see, with the aliases `member`, `thread` and `counterpart`. */
export function createVisibleThreadsQuery(manager: EntityManager, viewerId: string) {
  return manager
    .createQueryBuilder(ThreadMember, 'member')
    .innerJoin(Thread, 'thread', 'thread.id = member.thread_id')
    .innerJoin(User, 'counterpart', `counterpart.id = ${COUNTERPART_ID_SQL}`)
    .where(IS_VISIBLE_THREAD_SQL, { viewerId });
}

/** A block gives the same 404 as a deleted account, so that it is not disclosed. */
export async function getVisibleMember(manager: EntityManager, viewerId: string, threadId: string) {
  const member = await createVisibleThreadsQuery(manager, viewerId).andWhere({ threadId }).getOne();
  if (!member) throw new NotFoundError('Thread', threadId);
  return member;
}

/** Locks the thread until the transaction of `manager` ends, and returns it with the state of `viewerId`. */
export async function lockVisibleThread(manager: EntityManager, viewerId: string, threadId: string) {
  const thread = await manager.findOne(Thread, { where: { id: threadId }, lock: { mode: 'for_no_key_update' } });
  if (!thread) throw new NotFoundError('Thread', threadId);
  return { thread, member: await getVisibleMember(manager, viewerId, threadId) };
}
