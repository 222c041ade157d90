import { Injectable } from '@nestjs/common';
import { EntityManager, IsNull, LessThan, Not } from 'typeorm';
import { z } from 'zod';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { buildPage, decodeCursor, PAGE_SIZE, type PageQuery } from '../common/pagination.js';
import { insertOnce } from '../database/insert-once.js';
import { queryRows } from '../database/query-rows.js';
import { Message } from './message.entity.js';
import type { MessageList, MessagePage, MessageResponse, SendMessageRequest } from './messages.schemas.js';
import { ThreadMember } from './thread-member.entity.js';
import {
  COUNTERPART_ID_SQL,
  getVisibleMember,
  IS_VISIBLE_THREAD_SQL,
  lockVisibleThread,
  MESSAGE_JSON_SQL,
} from './thread-queries.js';
import { Thread } from './thread.entity.js';

const MAX_NEW_MESSAGE_COUNT = 100;

/** The messages are a column of the access check, so that a poll is one query. */
const NEW_MESSAGES_SQL = `SELECT ARRAY(
  SELECT ${MESSAGE_JSON_SQL} FROM messages message
  WHERE message.thread_id = member.thread_id AND message.sequence_number > :after
  ORDER BY message.sequence_number LIMIT ${MAX_NEW_MESSAGE_COUNT}
) AS items
FROM thread_members member
JOIN threads thread ON thread.id = member.thread_id
JOIN users counterpart ON counterpart.id = ${COUNTERPART_ID_SQL}
WHERE member.thread_id = :threadId AND ${IS_VISIBLE_THREAD_SQL}`;

async function updateThreadState(manager: EntityManager, message: Message): Promise<void> {
  const { threadId, senderId, sequenceNumber, topic, sentAt } = message;
  await manager.update(Thread, { id: threadId }, { lastSequenceNumber: sequenceNumber, ...(topic && { topic }) });
  await manager.update(ThreadMember, { threadId, userId: senderId }, { lastMessageAt: sentAt, pendingTopic: null });
  const recipient = { threadId, userId: Not(senderId) };
  await manager.update(ThreadMember, recipient, { lastMessageAt: sentAt });
  await manager.update(ThreadMember, { ...recipient, unreadSince: IsNull() }, { unreadSince: sentAt });
}

@Injectable()
export class MessagesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  /** Pages back through the history, newest first. */
  async listMessages(userId: string, threadId: string, { cursor }: PageQuery): Promise<MessagePage> {
    await getVisibleMember(this.manager, userId, threadId);
    const builder = this.manager
      .createQueryBuilder(Message, 'message')
      .select(MESSAGE_JSON_SQL, 'response')
      .where({ threadId })
      .setParameters({ viewerId: userId });
    if (cursor) builder.andWhere({ sequenceNumber: LessThan(decodeCursor(cursor, z.int32()).sortKey) });
    const rows = await builder
      .orderBy('message.sequence_number', 'DESC')
      .limit(PAGE_SIZE + 1)
      .getRawMany<{ response: MessageResponse }>();
    return buildPage(
      rows.map((row) => row.response),
      (message) => message.sequenceNumber,
    );
  }

  /** Lists the messages that follow the sequence number `after`, oldest first. */
  async listNewMessages(userId: string, threadId: string, after: number): Promise<MessageList> {
    const [list] = await queryRows<MessageList>(this.manager, NEW_MESSAGES_SQL, { viewerId: userId, threadId, after });
    if (!list) throw new NotFoundError('Thread', threadId);
    return list;
  }

  /** The thread's lock makes sequence numbers commit in order, so a poll never skips one. */
  sendMessage(senderId: string, threadId: string, { id, text }: SendMessageRequest): Promise<MessageResponse> {
    return this.manager.transaction(async (manager) => {
      const { thread, member } = await lockVisibleThread(manager, senderId, threadId);
      const values = {
        id,
        threadId,
        senderId,
        text,
        sequenceNumber: thread.lastSequenceNumber + 1,
        topic: member.pendingTopic,
        sentAt: this.clock.getNow(),
      };
      const { row, isCreated } = await insertOnce(manager, Message, values, { senderId, threadId });
      if (isCreated) await updateThreadState(manager, row);
      return { ...row, isOwn: true, text: row.isHidden ? null : row.text, sentAt: row.sentAt.toISOString() };
    });
  }
}
