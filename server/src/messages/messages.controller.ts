import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { pageQuerySchema, type PageQuery } from '../common/pagination.js';
import { IdParam, Returns, ReturnsNoContent, StrictRateLimit } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import {
  markThreadReadRequestSchema,
  messageListSchema,
  messagePageSchema,
  messageSchema,
  newMessagesQuerySchema,
  sendMessageRequestSchema,
  threadPageSchema,
  threadSchema,
  unreadCountSchema,
  type MarkThreadReadRequest,
  type MessageList,
  type MessagePage,
  type MessageResponse,
  type NewMessagesQuery,
  type SendMessageRequest,
  type ThreadPage,
  type ThreadResponse,
  type UnreadCount,
} from './messages.schemas.js';
import { MessagesService } from './messages.service.js';
import { ThreadsService } from './threads.service.js';
import { threadSourceSchema, type ThreadSource } from './topic.js';

@Controller()
@Access('signed_in')
export class MessagesController {
  constructor(
    private readonly threadsService: ThreadsService,
    private readonly messagesService: MessagesService,
  ) {}

  @Get('unread-message-count')
  @Returns(unreadCountSchema)
  countUnreadMessages(@CurrentUser() user: User): Promise<UnreadCount> {
    return this.threadsService.countUnreadMessages(user.id);
  }

  @Get('threads')
  @Returns(threadPageSchema)
  listThreads(@CurrentUser() user: User, @Query({ schema: pageQuerySchema }) query: PageQuery): Promise<ThreadPage> {
    return this.threadsService.listThreads(user.id, query);
  }

  @Post('threads')
  @StrictRateLimit()
  @Returns(threadSchema)
  startThread(
    @CurrentUser() user: User,
    @Body({ schema: threadSourceSchema }) body: ThreadSource,
  ): Promise<ThreadResponse> {
    return this.threadsService.startThread(user.id, body);
  }

  @Get('threads/:threadId')
  @Returns(threadSchema)
  getThread(@CurrentUser() user: User, @IdParam('threadId') threadId: string): Promise<ThreadResponse> {
    return this.threadsService.getThread(user.id, threadId);
  }

  @Put('threads/:threadId/read-position')
  @ReturnsNoContent()
  markThreadRead(
    @CurrentUser() user: User,
    @IdParam('threadId') threadId: string,
    @Body({ schema: markThreadReadRequestSchema }) body: MarkThreadReadRequest,
  ): Promise<void> {
    return this.threadsService.markThreadRead(user.id, threadId, body.sequenceNumber);
  }

  @Get('threads/:threadId/messages')
  @Returns(messagePageSchema)
  listMessages(
    @CurrentUser() user: User,
    @IdParam('threadId') threadId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<MessagePage> {
    return this.messagesService.listMessages(user.id, threadId, query);
  }

  @Get('threads/:threadId/new-messages')
  @Returns(messageListSchema)
  listNewMessages(
    @CurrentUser() user: User,
    @IdParam('threadId') threadId: string,
    @Query({ schema: newMessagesQuerySchema }) query: NewMessagesQuery,
  ): Promise<MessageList> {
    return this.messagesService.listNewMessages(user.id, threadId, query.after);
  }

  @Post('threads/:threadId/messages')
  @Returns(messageSchema)
  sendMessage(
    @CurrentUser() user: User,
    @IdParam('threadId') threadId: string,
    @Body({ schema: sendMessageRequestSchema }) body: SendMessageRequest,
  ): Promise<MessageResponse> {
    return this.messagesService.sendMessage(user.id, threadId, body);
  }
}
