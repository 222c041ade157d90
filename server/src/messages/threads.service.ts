import { Injectable } from '@nestjs/common';
import { EntityManager, MoreThan, Not } from 'typeorm';
import { ConflictError, NotFoundError } from '../common/api-error.js';
import { applyNewestFirstPage, buildPage, type PageQuery } from '../common/pagination.js';
import { insertMissing } from '../database/insert-missing.js';
import { findRecipient } from './find-recipient.js';
import { Message } from './message.entity.js';
import type { ThreadPage, ThreadResponse, UnreadCount } from './messages.schemas.js';
import { ThreadMember } from './thread-member.entity.js';
import {
  createVisibleThreadsQuery,
  lockVisibleThread,
  MAX_UNREAD_COUNT,
  MESSAGE_JSON_SQL,
  UNREAD_COUNT_SQL,
} from './thread-queries.js';
import { Thread } from './thread.entity.js';
import type { ThreadSource } from './topic.js';

/** Returns the pair's thread, locked, and creates it when there is none. */
async function lockPairThread(manager: EntityManager, userId: string, otherUserId: string): Promise<Thread> {
  const [firstUserId, secondUserId] = userId < otherUserId ? [userId, otherUserId] : [otherUserId, userId];
  const pair = { firstUserId, secondUserId };
  await insertMissing(manager, Thread, pair);
  const thread = await manager.findOneOrFail(Thread, { where: pair, lock: { mode: 'for_no_key_update' } });
  const members = [firstUserId, secondUserId].map((memberId) => ({ threadId: thread.id, userId: memberId }));
  await insertMissing(manager, ThreadMember, members);
  return thread;
}

@Injectable()
export class ThreadsService {
  constructor(private readonly manager: EntityManager) {}

  /** The recipient sees nothing of the thread, or of its new topic, until the caller sends a message. */
  async startThread(userId: string, source: ThreadSource): Promise<ThreadResponse> {
    const recipient = await findRecipient(this.manager, userId, source);
    const sourceName = `${source.sourceType} ${source.sourceId}`;
    if (!recipient) throw new ConflictError('recipient_unavailable', `${sourceName} has no reachable recipient`);
    if (recipient.userId === userId) throw new ConflictError('recipient_is_self', `${sourceName} is the caller's own`);

    const { facility, room } = recipient;
    const topic = { ...source, facilityId: facility.id, facilityName: facility.name, room };
    const threadId = await this.manager.transaction(async (manager) => {
      const thread = await lockPairThread(manager, userId, recipient.userId);
      const pendingTopic = thread.topic?.sourceId === source.sourceId ? null : topic;
      await manager.update(ThreadMember, { threadId: thread.id, userId }, { pendingTopic });
      return thread.id;
    });
    return this.getThread(userId, threadId);
  }

  async getThread(userId: string, threadId: string): Promise<ThreadResponse> {
    const thread = await this.createThreadsQuery(userId).andWhere({ threadId }).getRawOne<ThreadResponse>();
    if (!thread) throw new NotFoundError('Thread', threadId);
    return thread;
  }

  /** Lists the threads that have a message, the most recently active first. */
  async listThreads(userId: string, { cursor }: PageQuery): Promise<ThreadPage> {
    const builder = this.createThreadsQuery(userId).andWhere('member.last_message_at IS NOT NULL');
    const threads = await applyNewestFirstPage(builder, ['member.last_message_at', 'member.thread_id'], cursor)
      .addSelect('member.last_message_at', 'lastMessageAt')
      .getRawMany<ThreadResponse & { lastMessageAt: Date }>();
    return buildPage(threads, ({ lastMessageAt }) => lastMessageAt);
  }

  async countUnreadMessages(userId: string): Promise<UnreadCount> {
    const threads = await createVisibleThreadsQuery(this.manager, userId)
      .select(UNREAD_COUNT_SQL, 'unreadCount')
      .andWhere('member.unread_since IS NOT NULL')
      .limit(MAX_UNREAD_COUNT)
      .getRawMany<UnreadCount>();
    const unreadCount = threads.reduce((sum, thread) => sum + thread.unreadCount, 0);
    return { unreadCount: Math.min(unreadCount, MAX_UNREAD_COUNT) };
  }

  /** Marks the messages up to `sequenceNumber` as read. The read position never moves back or past the last message. */
  async markThreadRead(userId: string, threadId: string, sequenceNumber: number): Promise<void> {
    await this.manager.transaction(async (manager) => {
      const { thread, member } = await lockVisibleThread(manager, userId, threadId);
      const lastReadSequenceNumber = Math.min(sequenceNumber, thread.lastSequenceNumber);
      if (lastReadSequenceNumber <= member.lastReadSequenceNumber) return;
      const oldestUnreadMessage = await manager.findOne(Message, {
        where: { threadId, senderId: Not(userId), sequenceNumber: MoreThan(lastReadSequenceNumber) },
        order: { sequenceNumber: 'ASC' },
      });
      await manager.update(
        ThreadMember,
        { threadId, userId },
        { lastReadSequenceNumber, unreadSince: oldestUnreadMessage?.sentAt ?? null, isEmailQueued: false },
      );
    });
  }

  private createThreadsQuery(userId: string) {
    return createVisibleThreadsQuery(this.manager, userId)
      .leftJoin(
        Message,
        'message',
        'message.thread_id = thread.id AND message.sequence_number = thread.last_sequence_number',
      )
      .select('thread.id', 'id')
      .addSelect("json_build_object('id', counterpart.id, 'displayName', counterpart.display_name)", 'counterpart')
      .addSelect('thread.topic', 'topic')
      .addSelect('member.pending_topic', 'pendingTopic')
      .addSelect(`CASE WHEN message.id IS NOT NULL THEN ${MESSAGE_JSON_SQL} END`, 'lastMessage')
      .addSelect(UNREAD_COUNT_SQL, 'unreadCount');
  }
}
