import { z } from 'zod';
import { createPageSchema } from '../common/pagination.js';
import { createListSchema, createTextSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';
import { threadTopicSchema } from './topic.js';

const sequenceNumberSchema = z.int32().min(0);

export const messageSchema = z
  .object({
    id: idSchema,
    sequenceNumber: z.int(),
    isOwn: z.boolean(),
    text: z.string().nullable().describe('Null when a moderator hid the message or the caller reported it.'),
    topic: threadTopicSchema.nullable(),
    sentAt: timestampSchema,
  })
  .meta({ id: 'Message' });

export const threadSchema = z
  .object({
    id: idSchema,
    counterpart: publicUserSchema,
    topic: threadTopicSchema.nullable(),
    pendingTopic: threadTopicSchema.nullable().describe("The topic that the caller's next message introduces."),
    lastMessage: messageSchema.nullable(),
    unreadCount: z.int().describe('Stops at 100.'),
  })
  .meta({ id: 'Thread' });

export const threadPageSchema = createPageSchema(threadSchema).meta({ id: 'ThreadPage' });
export const messagePageSchema = createPageSchema(messageSchema).meta({ id: 'MessagePage' });
export const messageListSchema = createListSchema(messageSchema).meta({ id: 'MessageList' });
export const unreadCountSchema = threadSchema.pick({ unreadCount: true }).meta({ id: 'UnreadMessageCount' });

export const newMessagesQuerySchema = z.object({ after: z.coerce.number().pipe(sequenceNumberSchema) });

export const sendMessageRequestSchema = z
  .object({ id: idSchema, text: createTextSchema(2000) })
  .meta({ id: 'SendMessageRequest' });

export const markThreadReadRequestSchema = z
  .object({ sequenceNumber: sequenceNumberSchema })
  .meta({ id: 'MarkThreadReadRequest' });

export type MessageResponse = z.infer<typeof messageSchema>;
export type ThreadResponse = z.infer<typeof threadSchema>;
export type ThreadPage = z.infer<typeof threadPageSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type MessageList = z.infer<typeof messageListSchema>;
export type UnreadCount = z.infer<typeof unreadCountSchema>;
export type NewMessagesQuery = z.infer<typeof newMessagesQuerySchema>;
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;
export type MarkThreadReadRequest = z.infer<typeof markThreadReadRequestSchema>;
